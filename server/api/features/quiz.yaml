paths:
  /classes/{classId}/quizzes:
    get:
      operationId: listClassQuizzes
      tags: [quiz, class]
      summary: Lists a class's quizzes, newest first. A learner receives no draft.
      parameters:
        - $ref: '#/components/parameters/ClassId'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page of quizzes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuizList' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{classId}/quizzes/{quizId}:
    put:
      operationId: saveQuiz
      tags: [quiz]
      summary: Creates or replaces a quiz that is not released.
      description: After the first attempt, only the title, instructions, correctOptions and closesAt may change.
      parameters:
        - $ref: '#/components/parameters/ClassId'
        - $ref: '#/components/parameters/QuizId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuizInput' }
      responses:
        '204': { description: The quiz is saved. }
        default: { $ref: '#/components/responses/Failure' }
  /quizzes:
    get:
      operationId: listCurrentQuizzes
      tags: [quiz, class]
      summary: Lists the caller's quizzes that are scheduled or open, have attempts that await release, or were released in the last 7 days.
      responses:
        '200':
          description: The quizzes, newest first, in one page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuizList' }
        default: { $ref: '#/components/responses/Failure' }
  /quizzes/{quizId}:
    parameters:
      - $ref: '#/components/parameters/QuizId'
    get:
      operationId: getQuiz
      tags: [quiz, class]
      summary: Returns a quiz. A learner receives no question until it opens, and no correct option until release.
      responses:
        '200':
          description: The quiz.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quiz' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteQuiz
      tags: [quiz]
      summary: Deletes a quiz with its attempts.
      responses:
        '204': { description: The quiz is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /quizzes/{quizId}/close:
    post:
      operationId: closeQuiz
      tags: [quiz]
      summary: Closes an open quiz now. A closed quiz keeps its closing time.
      parameters:
        - $ref: '#/components/parameters/QuizId'
      responses:
        '204': { description: The quiz is closed. }
        default: { $ref: '#/components/responses/Failure' }
  /quizzes/{quizId}/release:
    post:
      operationId: releaseQuiz
      tags: [quiz]
      summary: Shows every learner their result, once no answer is unmarked. A retry changes nothing.
      parameters:
        - $ref: '#/components/parameters/QuizId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuizReleaseInput' }
      responses:
        '204': { description: The results are released. }
        default: { $ref: '#/components/responses/Failure' }
  /quizzes/{quizId}/results:
    get:
      operationId: getQuizResults
      tags: [quiz, class]
      summary: Returns the results so far by learner and by question, to staff.
      parameters:
        - $ref: '#/components/parameters/QuizId'
      responses:
        '200':
          description: The results.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuizResults' }
        default: { $ref: '#/components/responses/Failure' }
  /quizzes/{quizId}/attempts:
    post:
      operationId: submitQuizAttempt
      tags: [quiz]
      summary: Submits the learner's one attempt at an open quiz.
      description: A retry with the same id and answers succeeds, also after the quiz closes. Other answers are refused with quiz_already_taken.
      parameters:
        - $ref: '#/components/parameters/QuizId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuizAttemptInput' }
      responses:
        '204': { description: The attempt is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /quizzes/{quizId}/attempts/{attemptId}:
    get:
      operationId: getQuizAttempt
      tags: [quiz]
      summary: Returns an attempt to staff or to its learner, who receives no score until release.
      parameters:
        - $ref: '#/components/parameters/QuizId'
        - $ref: '#/components/parameters/QuizAttemptId'
      responses:
        '200':
          description: The attempt.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuizAttempt' }
        default: { $ref: '#/components/responses/Failure' }
  /quizzes/{quizId}/questions/{questionId}/answers:
    get:
      operationId: listQuizTextAnswers
      tags: [quiz]
      summary: Lists the answers to a free-text question that are not blank, oldest first, to staff.
      parameters:
        - $ref: '#/components/parameters/QuizId'
        - $ref: '#/components/parameters/QuizQuestionId'
      responses:
        '200':
          description: The answers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuizTextAnswerList' }
        default: { $ref: '#/components/responses/Failure' }
  /quizzes/{quizId}/questions/{questionId}/answers/{attemptId}/score:
    put:
      operationId: markQuizAnswer
      tags: [quiz]
      summary: Sets the score of a free-text answer, until release.
      parameters:
        - $ref: '#/components/parameters/QuizId'
        - $ref: '#/components/parameters/QuizQuestionId'
        - $ref: '#/components/parameters/QuizAttemptId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuizScoreInput' }
      responses:
        '204': { description: The score is saved. }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    QuizId:
      {
        name: quizId,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
    QuizQuestionId:
      {
        name: questionId,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
    QuizAttemptId:
      {
        name: attemptId,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
  schemas:
    QuizStatus:
      type: string
      enum: [draft, scheduled, open, closed, released]
    QuizQuestionType:
      type: string
      enum: [single, multi, free]
    QuizOptionIndexes:
      description: A set of indexes into a question's options.
      type: array
      maxItems: 10
      uniqueItems: true
      items: { type: integer, minimum: 0 }
    QuizSchedule:
      description: A quiz is open from opensAt, inclusive, until closesAt, exclusive. A draft has no schedule.
      type: object
      required: [opensAt, closesAt]
      properties:
        opensAt: { type: string, format: date-time }
        closesAt: { type: string, format: date-time }
    QuizInput:
      type: object
      required: [title, instructions, questions]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        instructions: { $ref: '#/components/schemas/LongText' }
        schedule: { $ref: '#/components/schemas/QuizSchedule' }
        questions:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/QuizQuestionInput' }
    QuizQuestionInput:
      description: Only a draft's question may be incomplete. A free-text question has no options.
      type: object
      required: [type, prompt, options, correctOptions, points]
      properties:
        type: { $ref: '#/components/schemas/QuizQuestionType' }
        prompt: { type: string, maxLength: 2000 }
        options:
          type: array
          maxItems: 10
          items: { type: string, maxLength: 200 }
        correctOptions: { $ref: '#/components/schemas/QuizOptionIndexes' }
        points: { type: integer, minimum: 1, maximum: 100 }
    QuizList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/QuizSummary' }
        nextCursor: { type: string }
    QuizSummary:
      type: object
      required:
        [id, classId, className, title, status, questionCount, totalPoints]
      properties:
        id: { type: string, format: uuid }
        classId: { type: string, format: uuid }
        className: { type: string }
        title: { type: string }
        status: { $ref: '#/components/schemas/QuizStatus' }
        schedule: { $ref: '#/components/schemas/QuizSchedule' }
        questionCount: { type: integer }
        totalPoints: { type: integer }
        progress: { $ref: '#/components/schemas/QuizProgress' }
        ownAttempt: { $ref: '#/components/schemas/QuizOwnAttempt' }
    QuizProgress:
      description: Present for staff only.
      type: object
      required: [attemptCount, missingCount, unmarkedCount]
      properties:
        attemptCount: { type: integer }
        missingCount:
          type: integer
          description: The learners who are enrolled on the closing date and have no attempt.
        unmarkedCount: { type: integer }
    QuizOwnAttempt:
      description: Present for a learner who has submitted.
      type: object
      required: [id, submittedAt]
      properties:
        id: { type: string, format: uuid }
        submittedAt: { type: string, format: date-time }
        score: { type: integer, description: Present after release. }
    Quiz:
      type: object
      required: [summary, instructions, questions]
      properties:
        summary: { $ref: '#/components/schemas/QuizSummary' }
        instructions: { type: string }
        questions:
          type: array
          items: { $ref: '#/components/schemas/QuizQuestion' }
    QuizQuestion:
      type: object
      required: [id, type, prompt, options, points]
      properties:
        id:
          type: string
          format: uuid
          description: Changes when the type, prompt or options change.
        type: { $ref: '#/components/schemas/QuizQuestionType' }
        prompt: { type: string }
        options: { type: array, items: { type: string } }
        correctOptions: { $ref: '#/components/schemas/QuizOptionIndexes' }
        points: { type: integer }
    QuizAttemptInput:
      type: object
      required: [id, answers]
      properties:
        id: { type: string, format: uuid }
        answers:
          description: One for each question, blank ones included.
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/QuizAnswerInput' }
    QuizAnswerInput:
      type: object
      required: [questionId, selectedOptions, text]
      properties:
        questionId: { type: string, format: uuid }
        selectedOptions: { $ref: '#/components/schemas/QuizOptionIndexes' }
        text: { $ref: '#/components/schemas/LongText' }
    QuizAttempt:
      type: object
      required: [displayName, submittedAt, answers]
      properties:
        displayName: { type: string }
        submittedAt: { type: string, format: date-time }
        scores: { $ref: '#/components/schemas/QuizAttemptScores' }
        answers:
          type: array
          items: { $ref: '#/components/schemas/QuizAnswer' }
    QuizAttemptScores:
      description: The attempt's total is their sum.
      type: object
      required: [autoScore, manualScore]
      properties:
        autoScore: { type: integer }
        manualScore: { type: integer }
    QuizAnswer:
      type: object
      required: [questionId, selectedOptions, text]
      properties:
        questionId: { type: string, format: uuid }
        selectedOptions: { $ref: '#/components/schemas/QuizOptionIndexes' }
        text: { type: string }
        score: { type: integer, description: Absent while unmarked or hidden. }
    QuizTextAnswerList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/QuizTextAnswer' }
    QuizTextAnswer:
      type: object
      required: [attemptId, displayName, text]
      properties:
        attemptId: { type: string, format: uuid }
        displayName: { type: string }
        text: { type: string }
        score: { type: integer, description: Absent while unmarked. }
    QuizScoreInput:
      type: object
      required: [score]
      properties:
        score: { type: integer, minimum: 0 }
    QuizReleaseInput:
      type: object
      required: [closeIfOpen]
      properties:
        closeIfOpen:
          type: boolean
          description: If false, the release of an open quiz is refused.
    QuizResults:
      type: object
      required: [attempts, missingLearners, questions]
      properties:
        attempts:
          type: array
          items: { $ref: '#/components/schemas/QuizAttemptResult' }
        missingLearners:
          type: array
          items: { $ref: '#/components/schemas/QuizMissingLearner' }
        questions:
          type: array
          items: { $ref: '#/components/schemas/QuizQuestionResult' }
    QuizAttemptResult:
      type: object
      required: [id, displayName, submittedAt, score, unmarkedCount]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        submittedAt: { type: string, format: date-time }
        score: { type: integer }
        unmarkedCount: { type: integer }
    QuizMissingLearner:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
    QuizQuestionResult:
      type: object
      required: [questionId, scoreSum, scoredCount, unmarkedCount, optionCounts]
      properties:
        questionId: { type: string, format: uuid }
        scoreSum: { type: integer }
        scoredCount: { type: integer }
        unmarkedCount: { type: integer }
        optionCounts:
          description: How many learners selected each option.
          type: array
          items: { type: integer }
