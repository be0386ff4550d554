import { format } from 'date-fns/format'

import { KIND_APPEARANCES } from '@/features/attachments/fileTypes'
import { STATUS_APPEARANCES, TYPE_APPEARANCES } from '@/features/reports/appearances'
import { listImpact, listImpactChanges } from '@/features/reports/impact'
import { getUpdateTitle } from '@/features/reports/updateTitle'
import type { Attachment, Report, ReportUpdate } from '@/services/api/types'
import { formatFileSize, joinDetails } from '@/utils/text'
import type { Instant } from '@/utils/time'

import { DOCUMENT_STYLE } from './documentStyle'
import { html, type Html } from './html'

/** A data URI for each image attachment, by its path. */
export type PhotoSources = Map<string, string>

type Options = { photoSources: PhotoSources; generatedAt: Date; timeZone: string }

export function renderReportDocument(report: Report, { photoSources, generatedAt, timeZone }: Options): string {
  const title = joinDetails(report.reference, TYPE_APPEARANCES[report.type].label)
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${DOCUMENT_STYLE}
      </head>
      <body>
        <header>
          <p class="overline">Flareline incident report</p>
          <h1>${title}</h1>
          <p class="caption">Generated ${formatInstant(generatedAt)}. Time zone: ${timeZone}.</p>
        </header>
        <table>
          ${renderHeaderRows(report)}
        </table>
        <h2>Description</h2>
        ${renderText(report.description)} ${renderAttachments(report.attachments, photoSources)}
        <h2>Impact</h2>
        <table>
          ${listImpact(report).map(renderRow)}
        </table>
        <h2>Action log</h2>
        ${report.updates.map((update) => renderUpdate(update, photoSources))}
      </body>
    </html>`.markup
}

// Each time carries its offset, because a daylight-saving change can fall within one incident.
function formatInstant(instant: Instant): string {
  return format(instant, "d MMM yyyy, HH:mm '(UTC'xxx')'")
}

function renderHeaderRows(report: Report): Html[] {
  const valuesByLabel = {
    Status: STATUS_APPEARANCES[report.status].label,
    Supplier: report.companyName,
    'Reported by': report.supplierName,
    Location: report.location || 'Not given',
    Occurred: formatInstant(report.occurredAt),
    Filed: formatInstant(report.createdAt),
    'Handled by': report.assigneeName,
    Closed: report.closedAt && formatInstant(report.closedAt),
  }
  return Object.entries(valuesByLabel).map(([label, value]) => renderRow({ label, value }))
}

function renderRow({ label, value }: { label: string; value: string | null }): Html {
  return html`<tr>
    <th scope="row">${label}</th>
    <td>${value}</td>
  </tr>`
}

function renderText(text: string): Html {
  return html`<p class="text" dir="auto">${text}</p>`
}

function renderUpdate(update: ReportUpdate, photoSources: PhotoSources): Html {
  const statusLabels = [update.fromStatus, update.toStatus].flatMap((status) =>
    status ? STATUS_APPEARANCES[status].label : [],
  )
  return html`<article>
    <hgroup>
      <h3>${getUpdateTitle(update)}</h3>
      <p class="caption">${joinDetails(update.authorName, formatInstant(update.createdAt))}</p>
      ${update.toStatus && html`<p>Status: <b>${statusLabels.join(' → ')}</b></p>`}
    </hgroup>
    ${update.note && renderText(update.note)}
    ${listImpactChanges(update).map(({ label, value }) => html`<p>${label}: <b>${value}</b></p>`)}
    ${renderAttachments(update.attachments, photoSources)}
  </article>`
}

function renderAttachments(attachments: Attachment[], photoSources: PhotoSources): Html[] {
  const photos = attachments.filter(({ kind }) => kind === 'image').map((image) => renderPhoto(image, photoSources))
  const documents = attachments.filter(({ kind }) => kind !== 'image').map(renderDocumentItem)
  return documents.length === 0
    ? photos
    : [
        ...photos,
        html`<ul>
          ${documents}
        </ul>`,
      ]
}

function renderPhoto({ path, fileName }: Attachment, photoSources: PhotoSources): Html {
  const source = photoSources.get(path)
  if (source === undefined) throw new Error(`photoSources has no entry for path=${path}`)
  return html`<figure>
    <img src="${source}" alt="" />
    <figcaption>${fileName}</figcaption>
  </figure>`
}

function renderDocumentItem({ fileName, kind, sizeBytes }: Attachment): Html {
  const details = joinDetails(KIND_APPEARANCES[kind].label, formatFileSize(sizeBytes))
  return html`<li>Attached: ${fileName} <span class="caption">${details}</span></li>`
}
