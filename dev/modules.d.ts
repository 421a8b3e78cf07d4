declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
