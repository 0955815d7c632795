<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="format-detection" content="telephone=no" />
    <title>{{subject}}</title>
  </head>
  <body style="margin: 0; background: #f2f4f8">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#f2f4f8">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table
            role="presentation"
            width="100%"
            cellpadding="0"
            cellspacing="0"
            style="
              max-width: 480px;
              font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif;
              line-height: 1.5;
              color: #334155;
            "
          >
            <tr>
              <td
                style="
                  padding: 20px 28px;
                  background: #0a0d14;
                  border-radius: 16px 16px 0 0;
                  font-size: 20px;
                  font-weight: 700;
                  color: #f8fafc;
                "
              >
                Trunkline<span style="color: #34d399">;</span>
              </td>
            </tr>
            <tr>
              <td style="padding: 28px; background: #ffffff; border-radius: 0 0 16px 16px">
                <h1 style="margin: 0 0 8px; font-size: 22px; color: #0f172a">{{heading}}</h1>
                <p style="margin: 0 0 20px; font-size: 16px">{{instruction}}</p>
                <p
                  style="
                    margin: 0 0 20px;
                    padding: 16px 8px;
                    background: #e1f1ec;
                    border-radius: 12px;
                    font-family: Menlo, Consolas, monospace;
                    font-size: 30px;
                    font-weight: 700;
                    letter-spacing: 5px;
                    text-align: center;
                    color: #066042;
                  "
                >
                  {{code}}
                </p>
                <p style="margin: 0; font-size: 14px">{{validityNote}}</p>
              </td>
            </tr>
            <tr>
              <td style="padding: 20px 28px; font-size: 13px; color: #566479">{{footer}}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
