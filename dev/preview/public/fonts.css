@font-face {
  font-family: NotoSans-Regular;
  src: url('/app-assets/fonts/NotoSans-Regular.ttf');
}
@font-face {
  font-family: NotoSans-Bold;
  src: url('/app-assets/fonts/NotoSans-Bold.ttf');
}
@font-face {
  font-family: NotoSerifDisplay-Regular;
  src: url('/app-assets/fonts/NotoSerifDisplay-Regular.ttf');
}
