import type {Banner} from '../../../domain/concert/banner';

/** The props of each group of controls in the editor. */
export interface SectionProps {
  banner: Banner;
  onChange(changes: Partial<Banner>): void;
}
