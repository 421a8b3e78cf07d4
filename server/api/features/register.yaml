paths:
  /classes/{classId}/sessions/{date}:
    parameters:
      - $ref: '#/components/parameters/ClassId'
      - $ref: '#/components/parameters/SessionDate'
    get:
      operationId: getRegister
      tags: [register]
      summary: Returns the register of any date, taken or not.
      responses:
        '200':
          description: The register.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Register' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteRegister
      tags: [register]
      summary: Deletes a register with its marks and history. Admins only. Idempotent.
      responses:
        '204': { description: The register is no longer taken. }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{classId}/sessions/{date}/marks:
    parameters:
      - $ref: '#/components/parameters/ClassId'
      - $ref: '#/components/parameters/SessionDate'
    put:
      operationId: saveMarks
      tags: [register]
      summary: Merges marks into the register of today or a past date. Idempotent.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MarkUpload' }
      responses:
        '200':
          description: The register after the merge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MergedRegister' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{classId}/sessions/{date}/history:
    parameters:
      - $ref: '#/components/parameters/ClassId'
      - $ref: '#/components/parameters/SessionDate'
    get:
      operationId: listMarkEvents
      tags: [register]
      summary: Lists every explicit mark that the register received, newest first.
      responses:
        '200':
          description: The history.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/MarkEvent' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{classId}/snapshot:
    parameters:
      - $ref: '#/components/parameters/ClassId'
    get:
      operationId: getClassSnapshot
      tags: [register]
      summary: Returns what a phone needs to build the class's registers offline.
      responses:
        '200':
          description: The snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassSnapshot' }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    SessionDate:
      {
        name: date,
        in: path,
        required: true,
        schema: { type: string, format: date },
      }
  schemas:
    Register:
      type: object
      required: [registerTakenAt, takenBy, entries, readAt]
      properties:
        registerTakenAt: { type: string, format: date-time, nullable: true }
        takenBy:
          {
            type: string,
            nullable: true,
            description: The name of whoever saved it first.,
          }
        entries:
          type: array
          items: { $ref: '#/components/schemas/RegisterEntry' }
        readAt:
          type: string
          format: date-time
          description: The server's time, by which the phone orders responses that arrive out of order.
    RegisterEntry:
      type: object
      required: [learnerId, displayName, status, clientUpdatedAt]
      properties:
        learnerId: { type: string, format: uuid }
        displayName: { type: string }
        status:
          description: The default until the register is taken. Afterwards null for a learner with no mark.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/MarkStatus' }]
        clientUpdatedAt: { type: string, format: date-time, nullable: true }
        reportStatus: { $ref: '#/components/schemas/ReportStatus' }
        flaggedAbsenceCount:
          { $ref: '#/components/schemas/FlaggedAbsenceCount' }
    FlaggedAbsenceCount:
      type: integer
      description: The learner's absences from this class in the last 30 days. Present only from 3 up.
    MergedRegister:
      allOf:
        - $ref: '#/components/schemas/Register'
        - type: object
          required: [skippedLearnerIds, supersededLearnerIds]
          properties:
            skippedLearnerIds:
              type: array
              description: Learners of the upload who are not on the date's roster.
              items: { type: string, format: uuid }
            supersededLearnerIds:
              type: array
              description: Learners whose explicit mark lost to a later one with another status.
              items: { type: string, format: uuid }
    MarkUpload:
      type: object
      required: [deviceId, marks]
      properties:
        deviceId: { type: string, minLength: 1, maxLength: 200 }
        marks:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/Mark' }
    Mark:
      type: object
      required: [learnerId, status, clientUpdatedAt]
      properties:
        learnerId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/MarkStatus' }
        clientUpdatedAt:
          type: string
          format: date-time
          nullable: true
          description: The time of the last tap for an explicit mark, and null for a default mark.
    MarkEvent:
      type: object
      required: [learnerId, displayName, status, markedAt, markedBy]
      properties:
        learnerId: { type: string, format: uuid }
        displayName: { type: string }
        status: { $ref: '#/components/schemas/MarkStatus' }
        markedAt: { type: string, format: date-time }
        markedBy: { type: string }
    ClassSnapshot:
      type: object
      required: [fromDate, learners, enrolments, reports, registers, readAt]
      properties:
        fromDate:
          {
            type: string,
            format: date,
            description: The first date that the snapshot covers.,
          }
        learners:
          type: array
          description: In register order.
          items: { $ref: '#/components/schemas/SnapshotLearner' }
        enrolments:
          type: array
          items: { $ref: '#/components/schemas/SnapshotEnrolment' }
        reports:
          type: array
          description: Where several cover a learner's date, the first applies.
          items: { $ref: '#/components/schemas/SnapshotReport' }
        registers:
          type: array
          items: { $ref: '#/components/schemas/SnapshotRegister' }
        readAt: { type: string, format: date-time }
    SnapshotLearner:
      type: object
      required: [learnerId, displayName]
      properties:
        learnerId: { type: string, format: uuid }
        displayName: { type: string }
        flaggedAbsenceCount:
          { $ref: '#/components/schemas/FlaggedAbsenceCount' }
    SnapshotEnrolment:
      type: object
      required: [learnerId, startsOn]
      properties:
        learnerId: { type: string, format: uuid }
        startsOn: { type: string, format: date }
        endsOn: { type: string, format: date }
    SnapshotReport:
      type: object
      required: [learnerId, fromDate, toDate, status]
      properties:
        learnerId: { type: string, format: uuid }
        fromDate: { type: string, format: date }
        toDate: { type: string, format: date }
        status: { $ref: '#/components/schemas/ReportStatus' }
    SnapshotRegister:
      type: object
      required: [date, registerTakenAt, takenBy, marks]
      properties:
        date: { type: string, format: date }
        registerTakenAt: { type: string, format: date-time }
        takenBy: { type: string }
        marks:
          type: array
          items: { $ref: '#/components/schemas/Mark' }
