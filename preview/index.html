<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>Ham Radio Toolkit</title>
<link rel="icon" href="data:,">
<style>
  html, body, #root { height: 100%; margin: 0; }
  body { overflow: hidden; }
  #root { display: flex; flex-direction: column; }
  /* A covered screen keeps its size, as on a phone. With none, FlashList would draw every row of it. */
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
  @font-face { font-family: MaterialDesignIcons; src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf); }
  @font-face { font-family: RobotoSlab-Medium; src: url(/assets/src/data/generated/assets/fonts/RobotoSlab-Medium.ttf); }
  @font-face { font-family: RobotoSlab-Bold; src: url(/assets/src/data/generated/assets/fonts/RobotoSlab-Bold.ttf); }
  @font-face { font-family: RobotoMono-Regular; src: url(/assets/src/data/generated/assets/fonts/RobotoMono-Regular.ttf); }
  @font-face { font-family: RobotoMono-Bold; src: url(/assets/src/data/generated/assets/fonts/RobotoMono-Bold.ttf); }
</style>
<div id="root"></div>
<script src="/preview/entry.bundle?platform=web&dev=true"></script>
</html>
