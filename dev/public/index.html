<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0f0f0f;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }

      /* iOS keeps a covered screen laid out. Without a size, its FlashList would mount every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* The rest imitates what iOS draws itself: its font, hidden scroll bars and the switch. */
      #root * {
        font-family: -apple-system, BlinkMacSystemFont, Inter, 'Segoe UI', Helvetica, sans-serif !important;
        scrollbar-width: none;
        -webkit-font-smoothing: antialiased;
      }
      [tabindex='-1'] {
        outline: none;
      }
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
        > div:first-child {
          height: 31px !important;
          border-radius: 16px !important;
        }
        > div:nth-child(2) {
          left: 2px !important;
          top: 2px;
          width: 27px !important;
          height: 27px !important;
          margin: 0 !important;
          background: #fff !important;
        }
        &:has(:checked) > div:nth-child(2) {
          left: 22px !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
