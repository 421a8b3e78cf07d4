paths:
  /members:
    get:
      operationId: listMembers
      tags: [member, class, invite]
      summary: Lists one group of the masjid's members by name. Erased members are in no group.
      parameters:
        - name: group
          in: query
          required: true
          schema: { $ref: '#/components/schemas/MemberGroup' }
        - name: search
          in: query
          description: Words that the name must contain, regardless of case and diacritics.
          schema: { type: string, maxLength: 200 }
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: A page of members.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createLearner
      tags: [member]
      summary: Creates a learner with no login, enrolled in classId from today. A repeated id replaces their details and class.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LearnerCreation' }
      responses:
        '204': { description: The learner exists. }
        default: { $ref: '#/components/responses/Failure' }
  /members/{memberId}:
    parameters: [{ $ref: '#/components/parameters/MemberId' }]
    get:
      operationId: getMember
      tags: [member, class, invite]
      summary: Returns a member with their login and enrolments.
      responses:
        '200':
          description: The member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberDetails' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateMember
      tags: [member]
      summary: Sets a member's name and guardian contact.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberInput' }
      responses:
        '204': { description: The member is updated. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: eraseMember
      tags: [member]
      summary: Removes a learner and deletes their personal data. Their marks stay, with no name.
      responses:
        '204': { description: The learner is erased. }
        default: { $ref: '#/components/responses/Failure' }
  /members/{memberId}/role:
    parameters: [{ $ref: '#/components/parameters/MemberId' }]
    put:
      operationId: changeMemberRole
      tags: [member]
      summary: Makes a staff member an admin or a teacher.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberRoleChange' }
      responses:
        '204': { description: The role is set. }
        default: { $ref: '#/components/responses/Failure' }
  /members/{memberId}/removal:
    parameters: [{ $ref: '#/components/parameters/MemberId' }]
    put:
      operationId: removeMember
      tags: [member]
      summary: Ends a member's access, enrolments and teaching, and keeps their records.
      responses:
        '204': { description: The member is removed. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: restoreMember
      tags: [member]
      summary: Makes a removed learner active again, in no class.
      responses:
        '204': { description: The learner is active. }
        default: { $ref: '#/components/responses/Failure' }
  /members/{memberId}/login:
    parameters: [{ $ref: '#/components/parameters/MemberId' }]
    delete:
      operationId: detachMemberLogin
      tags: [member]
      summary: Detaches the login from a learner, and keeps both.
      responses:
        '204': { description: The learner has no login. }
        default: { $ref: '#/components/responses/Failure' }
  /staff:
    get:
      operationId: listStaff
      tags: [member, invite]
      summary: Lists by name the active and invited staff, who can be assigned to a class.
      responses:
        '200':
          description: The staff.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffList' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{classId}/members:
    parameters: [{ $ref: '#/components/parameters/ClassId' }]
    get:
      operationId: listClassMembers
      tags: [member, class, register]
      summary: Lists a class's teachers and its current and future learners, for its staff.
      responses:
        '200':
          description: The members by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassMembers' }
        default: { $ref: '#/components/responses/Failure' }
  /enrolments/changes:
    post:
      operationId: changeEnrolments
      tags: [member]
      summary: Adds learners to a class, ends their enrolment, or both, which is a move. All or nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EnrolmentChange' }
      responses:
        '204': { description: The enrolments are changed. }
        default: { $ref: '#/components/responses/Failure' }
  /enrolments/pending:
    get:
      operationId: listPendingEnrolments
      tags: [member, class, invite]
      summary: Lists the pending enrolments, oldest first.
      responses:
        '200':
          description: The pending enrolments.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PendingEnrolmentList' }
        default: { $ref: '#/components/responses/Failure' }
  /enrolments/{enrolmentId}/approval:
    parameters: [{ $ref: '#/components/parameters/PendingEnrolmentId' }]
    put:
      operationId: approveEnrolment
      tags: [member]
      summary: Approves a pending enrolment from today.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EnrolmentApproval' }
      responses:
        '204': { description: The enrolment is approved. }
        default: { $ref: '#/components/responses/Failure' }
  /enrolments/{enrolmentId}/refusal:
    parameters: [{ $ref: '#/components/parameters/PendingEnrolmentId' }]
    put:
      operationId: declineEnrolment
      tags: [member]
      summary: Declines a pending enrolment.
      responses:
        '204': { description: The enrolment is declined. }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    MemberId:
      name: memberId
      in: path
      required: true
      schema: { type: string, format: uuid }
    PendingEnrolmentId:
      name: enrolmentId
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    MemberGroup:
      type: string
      enum: [learners, staff, removed]
    MemberStatus:
      type: string
      enum: [invited, active, removed]
    MemberPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/MemberSummary' }
        nextCursor: { type: string }
    MemberSummary:
      type: object
      required:
        [
          id,
          displayName,
          role,
          status,
          classNames,
          hasPendingEnrolment,
          isDeclined,
        ]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/MemberStatus' }
        classNames:
          type: array
          description: The active classes that the member teaches, attends or will attend.
          items: { type: string }
        hasPendingEnrolment: { type: boolean }
        isDeclined:
          type: boolean
          description: The member has enrolments, and all were declined.
    MemberDetails:
      type: object
      required:
        [
          id,
          displayName,
          role,
          status,
          guardianContact,
          hasOpenInvite,
          enrolments,
          taughtClassIds,
        ]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/MemberStatus' }
        guardianContact: { type: string }
        loginEmail:
          type: string
          description: Absent when the member has no login.
        hasOpenInvite:
          type: boolean
          description: Whether an invite is neither used nor revoked.
        enrolments:
          type: array
          description: The pending and approved enrolments, latest end first.
          items: { $ref: '#/components/schemas/MemberEnrolment' }
        taughtClassIds:
          type: array
          items: { type: string, format: uuid }
    MemberEnrolment:
      type: object
      required: [id, classId, className, isPending, startsOn]
      properties:
        id: { type: string, format: uuid }
        classId: { type: string, format: uuid }
        className: { type: string }
        isPending: { type: boolean }
        startsOn: { type: string, format: date }
        endsOn: { type: string, format: date, description: Inclusive. }
    MemberInput:
      type: object
      required: [displayName, guardianContact]
      properties:
        displayName: { $ref: '#/components/schemas/Name' }
        guardianContact: { type: string, maxLength: 200 }
    LearnerCreation:
      type: object
      required: [id, displayName, guardianContact]
      properties:
        id: { type: string, format: uuid }
        displayName: { $ref: '#/components/schemas/Name' }
        guardianContact: { type: string, maxLength: 200 }
        classId: { type: string, format: uuid }
    MemberRoleChange:
      type: object
      required: [role]
      properties:
        role: { type: string, enum: [admin, teacher] }
    StaffList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/StaffMember' }
    StaffMember:
      type: object
      required: [id, displayName, role, status]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/MemberStatus' }
    ClassMembers:
      type: object
      required: [teachers, learners]
      properties:
        teachers:
          type: array
          items: { $ref: '#/components/schemas/StaffMember' }
        learners:
          type: array
          items: { $ref: '#/components/schemas/EnrolledLearner' }
    EnrolledLearner:
      type: object
      required: [id, displayName, guardianContact, startsOn]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        guardianContact: { type: string }
        startsOn: { type: string, format: date }
        endsOn: { type: string, format: date, description: Inclusive. }
    EnrolmentChange:
      type: object
      description: Needs fromClassId, toClassId or both.
      required: [learnerIds, effectiveOn]
      properties:
        learnerIds:
          type: array
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items: { type: string, format: uuid }
        fromClassId: { type: string, format: uuid }
        toClassId: { type: string, format: uuid }
        effectiveOn:
          type: string
          format: date
          description: The first date out of fromClassId and in toClassId.
    PendingEnrolmentList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PendingEnrolment' }
    PendingEnrolment:
      type: object
      required:
        [
          id,
          learnerId,
          displayName,
          guardianContact,
          classId,
          className,
          requestedAt,
          isNewLearner,
          hasDuplicateName,
        ]
      properties:
        id: { type: string, format: uuid }
        learnerId: { type: string, format: uuid }
        displayName: { type: string }
        guardianContact: { type: string }
        loginEmail: { type: string }
        classId: { type: string, format: uuid }
        className: { type: string }
        requestedAt: { type: string, format: date-time }
        isNewLearner:
          type: boolean
          description: Whether the learner has never been on a roster.
        hasDuplicateName:
          type: boolean
          description: Whether another learner has this name, regardless of case and diacritics.
    EnrolmentApproval:
      type: object
      properties:
        existingLearnerId:
          type: string
          format: uuid
          description: The learner who takes over the login and the requests. The requester's membership is deleted.
