@font-face {
  font-family: NotoSans-Regular;
  src: url('../../src/assets/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: NotoSans-Medium;
  src: url('../../src/assets/fonts/NotoSans-Medium.ttf');
}

@font-face {
  font-family: NotoSans-Bold;
  src: url('../../src/assets/fonts/NotoSans-Bold.ttf');
}
