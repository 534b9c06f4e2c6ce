<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tezgah preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      body {
        display: flex;
        justify-content: center;
        align-items: center;
        gap: 40px;
        min-height: 100vh;
        margin: 0;
        background: #d8dfe7;
        color: #16232e;
        font: 15px/1.4 Mulish-Medium;
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 0;
        border-radius: 32px;
        box-shadow: 0 12px 40px #16232e40;
      }
      aside {
        display: grid;
        gap: 8px;
        width: 260px;
      }
      h1 {
        margin: 0;
        font: 22px Mulish-ExtraBold;
      }
      #logins {
        display: contents;
      }
      button {
        padding: 10px 16px;
        border: 0;
        border-radius: 12px;
        background: white;
        font: inherit;
        font-family: Mulish-Bold;
        text-align: left;
        cursor: pointer;
      }
      button small {
        display: block;
        color: #566573;
        font-family: Mulish-Medium;
      }
    </style>
  </head>
  <body>
    <iframe title="Tezgah" src="./phone.html" allow="camera"></iframe>
    <aside>
      <h1>Test logins</h1>
      <p>
        Each requests a real code and reads it from the
        <a id="inbox" target="_blank">mail inbox</a>. Escape is Android's back
        button.
      </p>
      <div id="logins"></div>
      <p id="status" role="status"></p>
    </aside>
    <script type="module" src="./panel.js"></script>
  </body>
</html>
