<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Zveno</title>
    <style>
      html {
        height: 100%;
        background: #dcd8d0;
      }
      /* The transform makes the body the frame of dialogs and sheets too. */
      body {
        height: 100%;
        margin: 0 auto;
        overflow: clip;
        contain: paint;
        transform: translateZ(0);
        background: #f5f5f5;
      }
      #root {
        display: flex;
        height: 100%;
      }
      @media (min-width: 520px) {
        html {
          display: flex;
          align-items: center;
          overflow: hidden;
        }
        body {
          width: 390px;
          max-height: 844px;
          border-radius: 24px;
          box-shadow: 0 12px 48px rgba(43, 26, 0, 0.2);
        }
      }
      .system {
        box-sizing: border-box;
        width: min(340px, 90vw);
        padding: 20px;
        border: 0;
        border-radius: 20px;
        background: #1f2937;
        color: #fff;
        font:
          16px/1.4 Roboto,
          system-ui,
          sans-serif;
      }
      .system::backdrop {
        background: rgba(0, 0, 0, 0.4);
      }
      .system h2 {
        margin: 0;
        color: #d1d5db;
        font-size: 13px;
        font-weight: 400;
      }
      .system p {
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      .system button {
        width: 100%;
        min-height: 44px;
        margin-top: 8px;
        border: 0;
        border-radius: 22px;
        background: #4b5563;
        color: #fff;
        font: inherit;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
