@font-face {
  font-family: Mulish-Medium;
  src: url('../../src/assets/fonts/Mulish-Medium.ttf');
}
@font-face {
  font-family: Mulish-Bold;
  src: url('../../src/assets/fonts/Mulish-Bold.ttf');
}
@font-face {
  font-family: Mulish-ExtraBold;
  src: url('../../src/assets/fonts/Mulish-ExtraBold.ttf');
}
