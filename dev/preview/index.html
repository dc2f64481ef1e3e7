<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Turnus preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Cairo-Regular;
        src: url('/assets/src/assets/fonts/Cairo-Regular.ttf');
      }
      @font-face {
        font-family: Cairo-SemiBold;
        src: url('/assets/src/assets/fonts/Cairo-SemiBold.ttf');
      }
      @font-face {
        font-family: Cairo-Bold;
        src: url('/assets/src/assets/fonts/Cairo-Bold.ttf');
      }
      html {
        height: 100%;
        background: #2b3338;
      }
      /* The transform confines fixed-position modals to the phone-width body. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
        background: #e4f1ef;
      }
      #root {
        display: flex;
        height: 100%;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      dialog {
        border: 0;
        border-radius: 16px;
        padding: 24px;
        font: 17px Cairo-SemiBold;
      }
      dialog input {
        display: block;
        box-sizing: border-box;
        width: 100%;
        margin: 8px 0 16px;
        padding: 8px;
        font: inherit;
      }
      dialog button {
        padding: 8px 20px;
        border: 0;
        border-radius: 8px;
        background: #008080;
        color: #fff;
        font: inherit;
      }
      dialog button[type='button'] {
        background: #e4f1ef;
        color: #006666;
      }
      .toast {
        position: fixed;
        z-index: 10000;
        bottom: 96px;
        left: 32px;
        right: 32px;
        padding: 10px 16px;
        border-radius: 24px;
        background: #36454f;
        color: #fff;
        font: 15px/1.5 Cairo-Regular;
        text-align: center;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
