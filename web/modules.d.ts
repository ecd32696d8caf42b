declare module '*?url' {
  const url: string;
  export default url;
}

declare module 'virtual:icon-font' {
  const url: string;
  export default url;
}
