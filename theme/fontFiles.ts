import { fonts } from './index';

export const fontFiles = {
  [fonts.regular]: require('../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf'),
  [fonts.medium]: require('../assets/fonts/AtkinsonHyperlegibleNext-SemiBold.ttf'),
  [fonts.bold]: require('../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf'),
};
