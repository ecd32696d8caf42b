/*
 * The app names one family per weight and no fallback. The local face of each
 * family draws the characters that Figtree lacks, which would otherwise be serif.
 */

@font-face {
  font-family: Figtree-Regular;
  src: local('Arial'), local('Roboto'), local('Liberation Sans');
}

@font-face {
  font-family: Figtree-Regular;
  font-display: swap;
  src: url('@fontsource/figtree/files/figtree-latin-400-normal.woff2');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: local('Arial Bold'), local('Roboto Bold'), local('Liberation Sans Bold');
}

@font-face {
  font-family: Figtree-SemiBold;
  font-display: swap;
  src: url('@fontsource/figtree/files/figtree-latin-600-normal.woff2');
}

@font-face {
  font-family: Figtree-Bold;
  src: local('Arial Bold'), local('Roboto Bold'), local('Liberation Sans Bold');
}

@font-face {
  font-family: Figtree-Bold;
  font-display: swap;
  src: url('@fontsource/figtree/files/figtree-latin-700-normal.woff2');
}

@font-face {
  font-family: Figtree-ExtraBold;
  src: local('Arial Bold'), local('Roboto Bold'), local('Liberation Sans Bold');
}

@font-face {
  font-family: Figtree-ExtraBold;
  font-display: swap;
  src: url('@fontsource/figtree/files/figtree-latin-800-normal.woff2');
}
