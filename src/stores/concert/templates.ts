import templates from '../../assets/concertTemplates.json';
import {parsePresets} from '../../storage/concert';

export const CONCERT_TEMPLATES = parsePresets(templates);
