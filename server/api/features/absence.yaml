paths:
  /absences/overview:
    get:
      operationId: getAbsenceOverview
      tags: [absence, register, class]
      summary: Summarises the last 30 days of the caller's classes. Staff only.
      parameters:
        - name: classId
          in: query
          description: Counts only this class's marks.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The overview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbsenceOverview' }
        default: { $ref: '#/components/responses/Failure' }
  /absences/follow-ups:
    get:
      operationId: listAbsenceFollowUps
      tags: [absence, register, class]
      summary: Lists the first three flagged learners of the overview. Staff only.
      responses:
        '200':
          description: The learners.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbsenceFollowUpList' }
        default: { $ref: '#/components/responses/Failure' }
  /daily-registers/{date}:
    parameters:
      - $ref: '#/components/parameters/SessionDate'
    get:
      operationId: getDailyRegisters
      tags: [absence, register, class]
      summary: Returns every session of a date, and its absences that no report covers. Admins only.
      responses:
        '200':
          description: The date's sessions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DailyRegisters' }
        default: { $ref: '#/components/responses/Failure' }
  /attendance/{learnerId}:
    parameters:
      - $ref: '#/components/parameters/AttendanceLearnerId'
    get:
      operationId: getLearnerAttendance
      tags: [absence, register, class]
      summary: Returns a learner's totals. A teacher's count only the classes that they teach.
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LearnerAttendance' }
        default: { $ref: '#/components/responses/Failure' }
  /attendance/{learnerId}/marks:
    parameters:
      - $ref: '#/components/parameters/AttendanceLearnerId'
    get:
      operationId: listAttendanceMarks
      tags: [absence, register]
      summary: Lists a learner's marks, newest first, over at most 366 days.
      parameters:
        - $ref: '#/components/parameters/CalendarFromDate'
        - $ref: '#/components/parameters/CalendarToDate'
      responses:
        '200':
          description: The marks.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/AttendanceMark' }
        default: { $ref: '#/components/responses/Failure' }
  /absence-reports:
    get:
      operationId: listAbsenceReports
      tags: [absence]
      summary: Lists the reports in the caller's scope, newest first.
      parameters:
        - { name: learnerId, in: query, schema: { type: string, format: uuid } }
        - { name: isPending, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: A page of reports.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/AbsenceReport' }
                  nextCursor: { type: string }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createAbsenceReport
      tags: [absence]
      summary: Files a report. A learner's is pending, and one that an admin records is approved.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewAbsenceReport' }
      responses:
        '201':
          description: The report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbsenceReport' }
        default: { $ref: '#/components/responses/Failure' }
  /absence-reports/{reportId}:
    parameters:
      - $ref: '#/components/parameters/AbsenceReportId'
    get:
      operationId: getAbsenceReport
      tags: [absence, register, class]
      summary: Returns a report with the sessions that it covers.
      responses:
        '200':
          description: The report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbsenceReportDetail' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: withdrawAbsenceReport
      tags: [absence]
      summary: Deletes the caller's own pending report.
      responses:
        '204': { description: The report is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /absence-reports/{reportId}/decision:
    parameters:
      - $ref: '#/components/parameters/AbsenceReportId'
    put:
      operationId: reviewAbsenceReport
      tags: [absence]
      summary: Approves or rejects a report, replacing any earlier decision. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbsenceDecision' }
      responses:
        '204': { description: The decision is stored. }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    AttendanceLearnerId:
      name: learnerId
      in: path
      required: true
      schema: { type: string, format: uuid }
    AbsenceReportId:
      name: reportId
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    AttendanceLearner:
      type: object
      required: [id, displayName, guardianContact]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        guardianContact: { type: string }
    AbsenceOverview:
      type: object
      required: [fromDate, days, entries]
      properties:
        fromDate:
          type: string
          format: date
          description: The first of the last 30 days.
        days:
          type: array
          description: The totals of each date with marks in the last five weeks.
          items: { $ref: '#/components/schemas/AttendanceDay' }
        entries:
          type: array
          description: Every learner with an enrolment, by absences and then by name.
          items: { $ref: '#/components/schemas/AbsenceOverviewEntry' }
    AttendanceDay:
      type: object
      required: [date, counts]
      properties:
        date: { type: string, format: date }
        counts: { $ref: '#/components/schemas/StatusCounts' }
    AbsenceOverviewEntry:
      type: object
      required:
        [
          learner,
          classNames,
          counts,
          isFlagged,
          consecutiveAbsenceCount,
          recentStatuses,
        ]
      properties:
        learner: { $ref: '#/components/schemas/AttendanceLearner' }
        classNames: { type: array, items: { type: string } }
        counts: { $ref: '#/components/schemas/StatusCounts' }
        isFlagged: { type: boolean }
        consecutiveAbsenceCount:
          type: integer
          description: The absences since the last date with any other mark.
        recentStatuses:
          type: array
          description: The last eight marks, oldest first.
          items: { $ref: '#/components/schemas/MarkStatus' }
    AbsenceFollowUpList:
      type: object
      required: [items, flaggedCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AbsenceFollowUp' }
        flaggedCount: { type: integer }
    AbsenceFollowUp:
      type: object
      required: [learner, absenceCount]
      properties:
        learner: { $ref: '#/components/schemas/AttendanceLearner' }
        absenceCount: { type: integer }
    DailyRegisters:
      type: object
      required: [sessions, unexplainedAbsences]
      properties:
        sessions:
          type: array
          items: { $ref: '#/components/schemas/Session' }
        unexplainedAbsences:
          type: array
          items: { $ref: '#/components/schemas/UnexplainedAbsence' }
    UnexplainedAbsence:
      type: object
      required: [learner, classNames]
      properties:
        learner: { $ref: '#/components/schemas/AttendanceLearner' }
        classNames: { type: array, items: { type: string } }
    LearnerAttendance:
      type: object
      required: [learner, classes, counts, recentAbsenceCount, isFlagged]
      properties:
        learner: { $ref: '#/components/schemas/AttendanceLearner' }
        classes:
          type: array
          description: The caller's classes in which the learner has an enrolment.
          items: { $ref: '#/components/schemas/AttendanceClass' }
        counts: { $ref: '#/components/schemas/StatusCounts' }
        recentAbsenceCount:
          { type: integer, description: The absences of the last 30 days. }
        isFlagged: { type: boolean }
    AttendanceClass:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    AttendanceMark:
      type: object
      required: [classId, className, date, status]
      properties:
        classId: { type: string, format: uuid }
        className: { type: string }
        date: { type: string, format: date }
        status: { $ref: '#/components/schemas/MarkStatus' }
        reportId: { type: string, format: uuid }
        reportStatus: { $ref: '#/components/schemas/ReportStatus' }
    AbsenceReportKind:
      type: string
      description: An explanation ends today at the latest. A notice starts today at the earliest.
      enum: [explanation, notice]
    NewAbsenceReport:
      type: object
      required: [id, learnerId, kind, fromDate, toDate, reason]
      properties:
        id: { type: string, format: uuid }
        learnerId: { type: string, format: uuid }
        classId:
          type: string
          format: uuid
          description: Left out to cover every class.
        kind: { $ref: '#/components/schemas/AbsenceReportKind' }
        fromDate: { type: string, format: date }
        toDate: { type: string, format: date }
        reason:
          type: string
          maxLength: 2000
          pattern: '[^\p{Z}\p{Cc}\p{Cf}]'
    AbsenceReport:
      type: object
      description: A teacher receives neither reason nor reviewerNote.
      required:
        [id, learnerId, learnerName, kind, fromDate, toDate, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        learnerId: { type: string, format: uuid }
        learnerName: { type: string }
        classId: { type: string, format: uuid }
        className: { type: string }
        kind: { $ref: '#/components/schemas/AbsenceReportKind' }
        fromDate: { type: string, format: date }
        toDate: { type: string, format: date }
        status: { $ref: '#/components/schemas/ReportStatus' }
        reason: { type: string }
        reviewerNote: { type: string }
        createdAt: { type: string, format: date-time }
    AbsenceReportDetail:
      type: object
      required: [report, sessions]
      properties:
        report: { $ref: '#/components/schemas/AbsenceReport' }
        sessions:
          type: array
          description: The learner's sessions that the report covers, without cancelled ones.
          items: { $ref: '#/components/schemas/AbsenceReportSession' }
    AbsenceReportSession:
      type: object
      description: status is present once the learner has a mark.
      required: [classId, className, date]
      properties:
        classId: { type: string, format: uuid }
        className: { type: string }
        date: { type: string, format: date }
        status: { $ref: '#/components/schemas/MarkStatus' }
    AbsenceDecision:
      type: object
      required: [status, reviewerNote]
      properties:
        status: { type: string, enum: [approved, rejected] }
        reviewerNote: { type: string, maxLength: 2000 }
