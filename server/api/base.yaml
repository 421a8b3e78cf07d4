openapi: 3.0.3
info:
  title: Hudur
  version: 1.0.0
  description: >-
    Dates and class times are in the masjid's time zone. A record outside the
    caller's scope is a 404, a forbidden action on a visible record is a 403,
    and invalid input is a 422. A person's name is empty once their data is erased.
security:
  - { sessionToken: [], membership: [] }
paths: {}
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer }
    membership:
      type: apiKey
      in: header
      name: X-Membership-Id
      description: The membership that the request acts as. Optional when the user has exactly one.
  parameters:
    ClassId:
      {
        name: classId,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
    PageCursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 200 }
  responses:
    Failure:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code:
          {
            type: string,
            description: A stable identifier that the app translates.,
          }
        message:
          { type: string, description: Technical English for developers. }
        fieldErrors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
          x-go-type-skip-optional-pointer: true
    FieldError:
      type: object
      required: [field, code]
      properties:
        field:
          {
            type: string,
            description: 'A dotted path, such as marks.0.status.',
          }
        code: { type: string }
        limit:
          type: integer
          description: The bound that the value violates, or the line number of a syntax error.
    Name:
      description: A name or title in a request.
      type: string
      maxLength: 200
      # At least one visible character. Go's \S would match a non-ASCII space.
      pattern: '[^\p{Z}\p{Cc}\p{Cf}]'
    LongText:
      description: Instructions, a notice, an answer or feedback in a request.
      type: string
      maxLength: 20000
    Role:
      type: string
      enum: [admin, teacher, learner]
    Language:
      type: string
      enum: [en, ar, ur, da, tr, fr, de, nl, sv, so, bs]
    TimeOfDay:
      type: string
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
    MarkStatus:
      type: string
      enum: [present, absent, late, excused]
    ReportStatus:
      type: string
      enum: [pending, approved, rejected]
