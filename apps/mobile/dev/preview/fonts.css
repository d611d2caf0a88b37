@font-face {
  font-family: AncizarSerif-Bold;
  src: url('../../assets/fonts/AncizarSerif-Bold.ttf');
}

@font-face {
  font-family: Geist-Regular;
  src: url('../../assets/fonts/Geist-Regular.ttf');
}

@font-face {
  font-family: Geist-Medium;
  src: url('../../assets/fonts/Geist-Medium.ttf');
}

@font-face {
  font-family: Geist-SemiBold;
  src: url('../../assets/fonts/Geist-SemiBold.ttf');
}

@font-face {
  font-family: GeistMono-Regular;
  src: url('../../assets/fonts/GeistMono-Regular.ttf');
}

@font-face {
  font-family: GeistMono-SemiBold;
  src: url('../../assets/fonts/GeistMono-SemiBold.ttf');
}
