paths:
  /exports/{kind}:
    get:
      operationId: exportRecords
      tags: [export]
      summary: Returns the masjid's records as UTF-8 CSV with a BOM, for admins.
      x-allows-suspended: true
      parameters:
        - name: kind
          in: path
          required: true
          schema: { $ref: '#/components/schemas/ExportKind' }
        - name: from
          in: query
          description: The first date of attendance. Defaults to the earliest.
          schema: { type: string, format: date }
        - name: to
          in: query
          description: The last date of attendance. Defaults to the latest.
          schema: { type: string, format: date }
        - name: language
          in: query
          description: The language of the name that replaces an erased learner's. Defaults to English.
          schema: { $ref: '#/components/schemas/Language' }
      responses:
        '200':
          description: The complete file, with a Content-Length.
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ExportKind:
      type: string
      enum: [attendance, learners, enrolments]
