<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      /* A phone falls back to a bold Chinese system font for the two bold families. */
      @font-face {
        font-family: Fraunces_600SemiBold;
        src: local('Noto Sans CJK SC Bold'), local('PingFang SC Semibold');
        unicode-range: U+2E80-9FFF, U+FF00-FFEF;
      }
      @font-face {
        font-family: Figtree_600SemiBold;
        src: local('Noto Sans CJK SC Bold'), local('PingFang SC Semibold');
        unicode-range: U+2E80-9FFF, U+FF00-FFEF;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
        font-synthesis: none;
      }
      #root {
        display: flex;
      }
      /* A phone draws neither scrollbars nor a focus outline on text inputs. */
      * {
        scrollbar-width: none;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
