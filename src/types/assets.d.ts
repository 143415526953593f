// Metro turns these imports into asset references.
declare module '*.jpg' {
  const asset: number;
  export default asset;
}
declare module '*.wav' {
  const asset: number;
  export default asset;
}
