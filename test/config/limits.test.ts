import {
  ATTACHMENT_MAX_BYTES,
  EXPORT_MAX_ROWS,
  IMAGE_MAX_EDGE,
  LIMITS,
  OCCURRED_AT_MAX_FUTURE_MINUTES,
} from '@/config/limits'

import openApi from '../../server/openapi.json'

const {
  RegisterRequest,
  ConfirmEmailRequest,
  RejectUserRequest,
  CreateReportRequest,
  CreateUpdateRequest,
  CreateReplyRequest,
} = openApi.components.schemas
const { searchTermMaxLength, ...bodyLimits } = LIMITS

it("equals the field limits in the server's OpenAPI file", () => {
  expect(bodyLimits).toEqual({
    fullNameMaxLength: RegisterRequest.properties.fullName.maxLength,
    emailMaxLength: RegisterRequest.properties.email.maxLength,
    emailCodeMaxLength: ConfirmEmailRequest.properties.code.maxLength,
    phoneNumberMaxLength: RegisterRequest.properties.phoneNumber.anyOf[0]?.maxLength,
    passwordMinLength: RegisterRequest.properties.password.minLength,
    passwordMaxLength: RegisterRequest.properties.password.maxLength,
    companyNameMaxLength: RegisterRequest.properties.companyName.maxLength,
    supplierCodeMaxLength: RegisterRequest.properties.supplierCode.anyOf[0]?.maxLength,
    rejectReasonMaxLength: RejectUserRequest.properties.reason.anyOf[0]?.maxLength,
    locationMaxLength: CreateReportRequest.properties.location.maxLength,
    descriptionMinLength: CreateReportRequest.properties.description.minLength,
    descriptionMaxLength: CreateReportRequest.properties.description.maxLength,
    actionMaxLength: CreateUpdateRequest.properties.action.anyOf[0]?.maxLength,
    noteMaxLength: CreateUpdateRequest.properties.note.anyOf[0]?.maxLength,
    affectedPartsMaxLength: CreateReplyRequest.properties.affectedParts.anyOf[0]?.maxLength,
    stockCoverMaxDays: CreateReplyRequest.properties.stockCoverDays.anyOf[0]?.maximum,
    attachmentMaxCount: CreateReportRequest.properties.attachmentPaths.maxItems,
  })
})

it("equals the x-limits in the server's OpenAPI file", () => {
  expect({
    attachmentMaxBytes: ATTACHMENT_MAX_BYTES,
    exportMaxRows: EXPORT_MAX_ROWS,
    imageMaxEdge: IMAGE_MAX_EDGE,
    occurredAtMaxFutureMinutes: OCCURRED_AT_MAX_FUTURE_MINUTES,
  }).toEqual(openApi['x-limits'])
})

it.each(['/reports', '/users', '/companies'] as const)('equals the search term limit of %s', (path) => {
  expect(openApi.paths[path].get.parameters.find(({ name }) => name === 'q')).toHaveProperty(
    'schema.anyOf.0.maxLength',
    searchTermMaxLength,
  )
})
