declare module '*.ttf' {
  const asset: string;
  export default asset;
}

declare module '*.woff2' {
  const url: string;
  export default url;
}
