import '../textPage';

declare module '../textPage' {
  interface TextLine {
    words?: (Pick<TextLine, 'text' | 'fontSize' | 'strokeRatio' | 'inkColor' | 'slant'> &
      Pick<Box, 'left' | 'right'>)[];
  }
}
