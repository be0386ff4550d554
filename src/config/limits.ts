/** Lengths count Unicode code points. A test compares these values with the server's OpenAPI file. */
export const LIMITS = {
  fullNameMaxLength: 100,
  emailMaxLength: 254,
  emailCodeMaxLength: 100,
  phoneNumberMaxLength: 30,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  companyNameMaxLength: 120,
  supplierCodeMaxLength: 40,
  rejectReasonMaxLength: 500,
  locationMaxLength: 200,
  descriptionMinLength: 10,
  descriptionMaxLength: 2000,
  actionMaxLength: 200,
  noteMaxLength: 2000,
  affectedPartsMaxLength: 500,
  stockCoverMaxDays: 999,
  searchTermMaxLength: 100,
  attachmentMaxCount: 10,
}

export const ATTACHMENT_MAX_MEGABYTES = 15
export const ATTACHMENT_MAX_BYTES = ATTACHMENT_MAX_MEGABYTES * 1024 ** 2
export const EXPORT_MAX_ROWS = 10_000
export const IMAGE_MAX_EDGE = 2048
export const OCCURRED_AT_MAX_FUTURE_MINUTES = 5
