// Metro turns an imported picture into a source for `Image`.

declare module '*.png' {
  const source: number;
  export default source;
}

declare module '*.webp' {
  const source: number;
  export default source;
}
