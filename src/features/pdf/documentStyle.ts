import { PDF_PAGE } from '@/services/device/printer'
import { COLORS } from '@/theme/tokens'

import { html } from './html'

export const PHOTO_MAX_EDGE = 500

const colors = COLORS.light

export const DOCUMENT_STYLE = html`<style>
  @page {
    size: ${`${PDF_PAGE.width}pt ${PDF_PAGE.height}pt`};
    margin: ${`${PDF_PAGE.margin}pt`};
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 11px sans-serif;
      color: ${colors.textMuted};
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    font:
      14px/1.45 -apple-system,
      Roboto,
      'Helvetica Neue',
      sans-serif;
    color: ${colors.textPrimary};
    background: ${colors.surface};
    overflow-wrap: anywhere;
    /* A row of photos is one line box, and may stand alone on either side of a page break. */
    orphans: 1;
    widows: 1;
    -webkit-text-size-adjust: 100%;
  }
  @media screen {
    body {
      max-width: 720px;
      margin: auto;
      padding: 20px;
    }
  }
  header {
    padding-bottom: 12px;
    border-bottom: 3px solid ${colors.brand};
  }
  h1 {
    font-size: 26px;
    line-height: 1.25;
    margin: 4px 0;
  }
  h2 {
    font-size: 17px;
    margin: 24px 0 8px;
    break-after: avoid;
  }
  h3 {
    font-size: 15px;
  }
  table {
    width: 100%;
    margin-top: 8px;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 7px 0;
    text-align: left;
    vertical-align: top;
    border-bottom: 1px solid ${colors.border};
  }
  th {
    width: 136px;
    font-weight: 400;
    color: ${colors.textMuted};
  }
  figure {
    display: inline-block;
    max-width: min(100%, 324px);
    margin: 12px 8px 0 0;
    vertical-align: top;
    break-inside: avoid;
  }
  img {
    display: block;
    max-width: 100%;
    max-height: 360px;
    border-radius: 6px;
  }
  ul {
    margin-top: 10px;
    padding-left: 18px;
  }
  article {
    margin-top: 16px;
    padding-left: 14px;
    border-left: 3px solid ${colors.borderStrong};
  }
  hgroup {
    margin-bottom: 4px;
    break-inside: avoid;
  }
  hgroup:not(:last-child) {
    break-after: avoid;
  }
  figcaption,
  .caption {
    font-size: 12px;
    color: ${colors.textMuted};
  }
  .overline {
    font-size: 12px;
    font-weight: 700;
    letter-spacing: 0.08em;
    text-transform: uppercase;
    color: ${colors.brandText};
  }
  .text {
    white-space: pre-wrap;
    orphans: 2;
    widows: 2;
  }
</style>`
