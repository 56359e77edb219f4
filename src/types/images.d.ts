/** Metro gives an asset's number, and Vite its address. */
declare module '*.png' {
  const asset: import('react-native').ImageRequireSource;
  export default asset;
}
