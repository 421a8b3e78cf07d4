paths:
  /homework:
    get:
      operationId: listHomework
      tags: [homework, class]
      summary: Lists all open homework, soonest first, and then pages of past homework, latest first.
      parameters:
        - name: classId
          in: query
          description: Defaults to every class in the caller's scope.
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeworkList' }
        default: { $ref: '#/components/responses/Failure' }
  /due-homework:
    get:
      operationId: listDueHomework
      tags: [homework, class]
      summary: Lists the few items that most need the caller's attention.
      responses:
        '200':
          description: For staff, what is open or has work to mark. For a learner, what is open, recently missed or recently returned.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeworkList' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{classId}/homework:
    parameters:
      - $ref: '#/components/parameters/ClassId'
    post:
      operationId: createHomework
      tags: [homework]
      summary: Sets homework. Idempotent by id.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewHomework' }
      responses:
        '201':
          description: The homework.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Homework' }
        default: { $ref: '#/components/responses/Failure' }
  /homework/{homeworkId}:
    parameters:
      - $ref: '#/components/parameters/HomeworkId'
    get:
      operationId: getHomework
      tags: [homework, class]
      summary: Returns homework, with the caller's own submission.
      responses:
        '200':
          description: The homework.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Homework' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateHomework
      tags: [homework]
      summary: Edits homework. Late flags follow the new due time.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HomeworkUpdate' }
      responses:
        '204': { description: Saved. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteHomework
      tags: [homework]
      summary: Deletes homework with its submissions.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /homework/{homeworkId}/submission:
    parameters:
      - $ref: '#/components/parameters/HomeworkId'
    put:
      operationId: submitHomework
      tags: [homework]
      summary: Creates or replaces the calling learner's submission, until it is returned. The same content again changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubmissionContent' }
      responses:
        '200':
          description: The submission.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Submission' }
        default: { $ref: '#/components/responses/Failure' }
  /homework/{homeworkId}/learners:
    parameters:
      - $ref: '#/components/parameters/HomeworkId'
    get:
      operationId: listHomeworkEntries
      tags: [homework, class]
      summary: Lists the whole class by name, with the state of each learner's work.
      responses:
        '200':
          description: The entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeworkEntryList' }
        default: { $ref: '#/components/responses/Failure' }
  /homework/{homeworkId}/learners/{learnerId}/result:
    parameters:
      - $ref: '#/components/parameters/HomeworkId'
      - {
          name: learnerId,
          in: path,
          required: true,
          schema: { type: string, format: uuid },
        }
    put:
      operationId: returnSubmission
      tags: [homework]
      summary: Returns a submission, corrects a returned one, or marks work that was done outside the app.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubmissionResult' }
      responses:
        '200':
          description: The submission.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Submission' }
        default: { $ref: '#/components/responses/Failure' }
  /submissions/{submissionId}:
    parameters:
      - {
          name: submissionId,
          in: path,
          required: true,
          schema: { type: string, format: uuid },
        }
    get:
      operationId: getSubmission
      tags: [homework]
      summary: Returns a submission to its learner or to the class's staff.
      responses:
        '200':
          description: The submission.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Submission' }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    HomeworkId:
      {
        name: homeworkId,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
  schemas:
    NewHomework:
      type: object
      required: [id, title, instructions, dueAt, allowPhoto]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/Name' }
        instructions: { $ref: '#/components/schemas/LongText' }
        dueAt: { type: string, format: date-time }
        allowPhoto: { type: boolean }
    HomeworkUpdate:
      type: object
      required: [title, instructions, dueAt, allowPhoto]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        instructions: { $ref: '#/components/schemas/LongText' }
        dueAt: { type: string, format: date-time }
        allowPhoto: { type: boolean }
    Homework:
      type: object
      description: >-
        Staff receive progress. A learner receives their own entry, unless they joined after it was due,
        and from getHomework also their own submission.
      required: [id, classId, className, title, instructions, dueAt, allowPhoto]
      properties:
        id: { type: string, format: uuid }
        classId: { type: string, format: uuid }
        className: { type: string }
        title: { type: string }
        instructions: { type: string }
        dueAt: { type: string, format: date-time }
        allowPhoto: { type: boolean }
        progress: { $ref: '#/components/schemas/HomeworkProgress' }
        entry: { $ref: '#/components/schemas/HomeworkEntry' }
        submission: { $ref: '#/components/schemas/Submission' }
    HomeworkList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Homework' }
        nextCursor: { type: string }
    HomeworkProgress:
      type: object
      required: [learnerCount, submissionCount, unmarkedCount, lateCount]
      properties:
        learnerCount: { type: integer }
        submissionCount: { type: integer }
        unmarkedCount: { type: integer }
        lateCount: { type: integer }
    SubmissionStatus:
      type: string
      enum: [submitted, returned]
    HomeworkEntry:
      type: object
      description: The state of one learner's work. With no submission it has no submissionId or status.
      required: [learnerId, displayName, late, hasFeedback]
      properties:
        learnerId: { type: string, format: uuid }
        displayName: { type: string }
        submissionId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/SubmissionStatus' }
        submittedAt: { type: string, format: date-time }
        late: { type: boolean }
        mark: { type: integer }
        hasFeedback: { type: boolean }
    HomeworkEntryList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/HomeworkEntry' }
    Submission:
      type: object
      required: [id, status, revision, text, photoKeys, late, feedback]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/SubmissionStatus' }
        revision:
          {
            type: integer,
            description: Increases with each change by the learner.,
          }
        text: { type: string }
        photoKeys:
          type: array
          items: { type: string, format: uuid }
        submittedAt:
          type: string
          format: date-time
          description: Absent for work that was done outside the app.
        late: { type: boolean }
        mark: { type: integer }
        feedback: { type: string }
    SubmissionContent:
      type: object
      description: It needs text or a photo.
      required: [text, photoKeys]
      properties:
        text: { $ref: '#/components/schemas/LongText' }
        photoKeys:
          type: array
          maxItems: 5
          uniqueItems: true
          items: { type: string, format: uuid }
    SubmissionResult:
      type: object
      description: It needs a mark or feedback.
      required: [revision, feedback]
      properties:
        revision:
          type: integer
          minimum: 0
          maximum: 2147483647
          description: The revision that the teacher read, or 0 if there was no submission.
        mark: { type: integer, minimum: 0, maximum: 100 }
        feedback: { $ref: '#/components/schemas/LongText' }
