import {Share} from 'react-native';
import type {SharePort} from '../ports/SharePort';

export function createShare(): SharePort {
  return {
    async shareText(text) {
      await Share.share({message: text});
    },
  };
}
