paths:
  /imports/file:
    post:
      operationId: readImportFile
      tags: [importer]
      summary: Reads a CSV or .xlsx file of at most 5 MB into sheets. It stores nothing.
      x-max-body-bytes: 5300000
      x-timeout-seconds: 300
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200': { $ref: '#/components/responses/ImportSheets' }
        default: { $ref: '#/components/responses/Failure' }
  /imports/text:
    post:
      operationId: readImportText
      tags: [importer]
      summary: Reads pasted rows into one sheet. It stores nothing.
      x-max-body-bytes: 5300000
      x-timeout-seconds: 120
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [text]
              properties:
                text: { type: string }
      responses:
        '200': { $ref: '#/components/responses/ImportSheets' }
        default: { $ref: '#/components/responses/Failure' }
  /imports/preview:
    post:
      operationId: previewImport
      tags: [importer]
      summary: Returns what confirming a draft would do. It stores nothing.
      x-max-body-bytes: 5300000
      x-timeout-seconds: 120
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportDraft' }
      responses:
        '200':
          description: The preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportPreview' }
        default: { $ref: '#/components/responses/Failure' }
  /imports:
    post:
      operationId: confirmImport
      tags: [importer]
      summary: Stores a draft's classes, learners and enrolments in one transaction. A retry adds nothing.
      x-max-body-bytes: 5300000
      x-timeout-seconds: 120
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportDraft' }
      responses:
        '200':
          description: What the import stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportSummary' }
        default: { $ref: '#/components/responses/Failure' }
components:
  responses:
    ImportSheets:
      description: The visible sheets that have rows, each with its detected layout.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ImportSheetList' }
  schemas:
    ImportSheetList:
      type: object
      required: [sheets]
      properties:
        sheets:
          type: array
          items: { $ref: '#/components/schemas/ImportSheet' }
    ImportSheet:
      type: object
      description: A table without its empty rows and columns.
      required:
        [
          name,
          isSkipped,
          rowNumbers,
          hiddenRowNumbers,
          columns,
          firstRowIndex,
          className,
          fillsClassDown,
        ]
      properties:
        name:
          { type: string, description: Empty unless the source is a workbook. }
        isSkipped: { type: boolean }
        rowNumbers:
          type: array
          description: The number of each row in the source, ascending.
          items: { type: integer }
        hiddenRowNumbers:
          { type: array, description: Ascending., items: { type: integer } }
        columns:
          type: array
          description: A draft may omit the ignored ones.
          maxItems: 100
          items: { $ref: '#/components/schemas/ImportColumn' }
        firstRowIndex:
          type: integer
          minimum: 0
          description: The index of the first learner. Earlier rows are titles and headings.
        className:
          {
            type: string,
            description: The class of every row if no column is a class.,
          }
        fillsClassDown:
          {
            type: boolean,
            description: Whether an empty class cell repeats the one above.,
          }
    ImportColumn:
      type: object
      required: [field, cells]
      properties:
        field: { $ref: '#/components/schemas/ImportField' }
        cells:
          {
            type: array,
            description: One for each of rowNumbers.,
            items: { type: string },
          }
    ImportField:
      type: string
      enum: [name, firstName, lastName, class, contact, ignored]
    ImportDraft:
      type: object
      required: [id, sheets]
      properties:
        id:
          {
            type: string,
            format: uuid,
            description: The ids of the new records derive from it.,
          }
        sheets:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/ImportSheet' }
        classDecisions:
          type: object
          description: By the key of an ImportClass.
          additionalProperties:
            { $ref: '#/components/schemas/ImportClassDecision' }
          x-go-type-skip-optional-pointer: true
        rowDecisions:
          type: object
          description: By the key of an ImportRow.
          additionalProperties:
            { $ref: '#/components/schemas/ImportRowDecision' }
          x-go-type-skip-optional-pointer: true
        duplicatePolicy: { $ref: '#/components/schemas/ImportDuplicatePolicy' }
        schedule: { $ref: '#/components/schemas/ImportSchedule' }
    ImportDuplicatePolicy:
      type: string
      description: >-
        Decides the likely duplicates that have no decision of their own, and defaults to ask.
        Under merge, a row whose contact differs is still a new learner.
      enum: [ask, merge, add]
      x-go-type-skip-optional-pointer: true
    ImportClassDecision:
      type: object
      required: [action]
      properties:
        action: { type: string, enum: [create, map, none, skip] }
        classId: { type: string, format: uuid, description: Required by map. }
    ImportRowDecision:
      type: object
      required: [action]
      properties:
        action: { type: string, enum: [add, merge, skip] }
        learnerId:
          type: string
          format: uuid
          description: A merge leaves the row undecided unless this is one of its candidates.
    ImportSchedule:
      type: object
      description: The schedule of every new class. Confirming requires it if there is one.
      required: [weekdays, startTime, durationMin]
      properties:
        weekdays:
          type: array
          minItems: 1
          uniqueItems: true
          items: { type: integer, minimum: 1, maximum: 7 }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        durationMin: { type: integer, minimum: 1, maximum: 1440 }
    ImportPreview:
      type: object
      required: [classes, rows, summary]
      properties:
        classes:
          type: array
          items: { $ref: '#/components/schemas/ImportClass' }
        rows:
          type: array
          description: Without the rows of a skipped sheet or class.
          items: { $ref: '#/components/schemas/ImportRow' }
        summary: { $ref: '#/components/schemas/ImportSummary' }
    ImportClass:
      type: object
      description: All spellings of one class in the source. The rows with no class have an empty name.
      required: [key, name, rowCount, canCreate, decision]
      properties:
        key: { type: string }
        name: { type: string }
        rowCount: { type: integer }
        canCreate: { type: boolean }
        decision: { $ref: '#/components/schemas/ImportClassDecision' }
    ImportRow:
      type: object
      required: [key, position, name, classNames, guardianContact, outcome]
      properties:
        key: { type: string }
        position: { $ref: '#/components/schemas/ImportPosition' }
        name:
          { type: string, description: Empty if the row cannot be imported. }
        classNames: { type: array, items: { type: string } }
        guardianContact: { type: string }
        outcome: { $ref: '#/components/schemas/ImportOutcome' }
        problems:
          type: array
          items: { $ref: '#/components/schemas/ImportProblem' }
          x-go-type-skip-optional-pointer: true
        candidates:
          type: array
          description: Up to five learners of the same name.
          items: { $ref: '#/components/schemas/ImportCandidate' }
          x-go-type-skip-optional-pointer: true
        matchId:
          {
            type: string,
            format: uuid,
            description: The candidate of a merged or existing row.,
          }
    ImportPosition:
      type: object
      required: [sheetName, rowNumber]
      properties:
        sheetName:
          { type: string, description: Empty if the draft has one sheet. }
        rowNumber: { type: integer }
    ImportOutcome:
      type: string
      enum: [added, merged, existing, skipped, undecided]
    ImportProblem:
      type: string
      enum:
        [
          missingName,
          unreadableName,
          notALearner,
          unreadableClass,
          unreadableContact,
          hiddenRow,
        ]
    ImportCandidate:
      type: object
      description: A learner of the masjid, or, with a position, one that an earlier row adds.
      required: [learnerId, classNames, guardianContact]
      properties:
        learnerId: { type: string, format: uuid }
        classNames: { type: array, items: { type: string } }
        guardianContact: { type: string }
        position: { $ref: '#/components/schemas/ImportPosition' }
    ImportSummary:
      type: object
      required:
        [
          newLearnerCount,
          newEnrolmentCount,
          newClassCount,
          duplicateRowCount,
          skippedRowCount,
          undecidedRowCount,
        ]
      properties:
        newLearnerCount: { type: integer }
        newEnrolmentCount: { type: integer }
        newClassCount: { type: integer }
        duplicateRowCount:
          { type: integer, description: The merged and existing rows. }
        skippedRowCount: { type: integer }
        undecidedRowCount: { type: integer }
