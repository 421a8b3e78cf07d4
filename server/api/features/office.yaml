paths:
  /office/summary:
    get:
      operationId: getOfficeSummary
      tags: [member, class, register, absence, invite]
      summary: Counts the masjid's records and the work that awaits an admin.
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfficeSummary' }
        default: { $ref: '#/components/responses/Failure' }
  /office/masjid:
    put:
      operationId: updateMasjid
      tags: [account]
      summary: Sets the masjid's name and time zone. Classes keep their local times.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MasjidSettings' }
      responses:
        '204': { description: The masjid is updated. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    OfficeSummary:
      type: object
      required:
        [
          classCount,
          staffCount,
          learnerCount,
          hasRegisters,
          pendingEnrolmentCount,
          pendingReportCount,
          pendingReportCountToday,
        ]
      properties:
        classCount:
          type: integer
          description: Excludes archived classes.
        staffCount:
          type: integer
          description: Includes invited staff.
        learnerCount:
          type: integer
          description: Excludes those with only pending or declined enrolments.
        hasRegisters: { type: boolean }
        pendingEnrolmentCount: { type: integer }
        oldestRequestedAt:
          type: string
          format: date-time
          description: When the oldest pending enrolment was requested.
        pendingReportCount: { type: integer }
        pendingReportCountToday:
          type: integer
          description: The pending absence reports that cover today.
    MasjidSettings:
      type: object
      required: [name, timezone]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        timezone:
          type: string
          maxLength: 100
          description: An IANA time zone.
