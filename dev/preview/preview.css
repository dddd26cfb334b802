@font-face {
  font-family: "Inter-Regular";
  src: url("../../src/assets/fonts/Inter-Regular.ttf");
}

@font-face {
  font-family: "Inter-Medium";
  font-weight: 500;
  src: url("../../src/assets/fonts/Inter-Medium.ttf");
}

@font-face {
  font-family: "Inter-SemiBold";
  font-weight: 600;
  src: url("../../src/assets/fonts/Inter-SemiBold.ttf");
}

/* A phone takes the weight of a fallback font, as for Chinese and Korean, from the font file. */
#root .font-medium {
  font-weight: 500;
}

#root .font-semibold {
  font-weight: 600;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: #3a3e46;
}

/* On a desktop, the app keeps the width of a large phone. */
#root {
  display: flex;
  max-width: 430px;
  margin: 0 auto;
}
