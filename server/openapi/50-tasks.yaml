paths:
  /farms/{farmId}/tasks:
    post:
      operationId: createTask
      summary: Creates an open task and notifies its assignee. Any member can call it.
      parameters: [{ $ref: '#/components/parameters/FarmId' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskCreation' } } }
      responses:
        '200':
          description: The stored task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Error' }
  /tasks:
    get:
      operationId: listTasks
      summary: Lists tasks of which the caller is the assignee, the creator or an admin, newest first.
      parameters:
        - { name: filter, in: query, description: 'Defaults to `all`.', schema: { $ref: '#/components/schemas/TaskFilter' } }
        - { name: limit, in: query, description: The page size. Defaults to 50., schema: { type: integer, minimum: 1, maximum: 500 } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: One page of tasks.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskList' } } }
        default: { $ref: '#/components/responses/Error' }
  /tasks/{id}:
    get:
      operationId: getTask
      summary: Returns a task to its assignee, its creator or an admin of its farm.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateTask
      summary: >-
        Edits or reassigns a task, as its creator or an admin. An edit that changes nothing succeeds and writes nothing.
        409 `edit_conflict`.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskUpdate' } } }
      responses:
        '200':
          description: The task, with `overwroteChange`.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Error' }
  /tasks/{id}/events:
    post:
      operationId: createTaskEvent
      summary: >-
        Changes a task's status or adds a comment. Only the creator or an admin cancels or reopens.
        409 `invalid_transition`.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskEventCreation' } } }
      responses:
        '200':
          description: The stored event, with `task`.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskEvent' } } }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listTaskEvents
      summary: Lists a task's history, comments and photos in the order in which the server stored them.
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: One page of events.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskEventList' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    TaskTitle: { type: string, minLength: 1, maxLength: 120 }
    TaskNotes: { type: string, minLength: 0, maxLength: 2000 }
    TaskComment: { type: string, minLength: 1, maxLength: 2000 }
    TaskStatus: { type: string, enum: [open, inProgress, done, cancelled] }
    TaskFilter:
      type: string
      description: '`done` selects done and cancelled tasks; the others select open and in-progress tasks.'
      enum: [mine, assignedByMe, all, done]
    Task:
      type: object
      required:
        [id, farmId, farmName, creatorId, creator, assigneeId, assignee, title, notes, dueAt, placemarkId, machineId,
         machineName, status, commentCount, version, createdAt, updatedAt, finishedAt]
      properties:
        id: { type: string, format: uuid }
        farmId: { type: string, format: uuid }
        farmName: { type: string }
        creatorId: { type: string, format: uuid }
        creator: { nullable: true, description: Null for a former member., allOf: [{ $ref: '#/components/schemas/Person' }] }
        assigneeId: { type: string, format: uuid }
        assignee: { nullable: true, description: Null for a former member., allOf: [{ $ref: '#/components/schemas/Person' }] }
        title: { type: string }
        notes: { type: string }
        dueAt: { type: string, format: date-time, nullable: true }
        placemarkId: { type: string, format: uuid, nullable: true, description: The placemark may be deleted or hidden from the caller. }
        machineId: { type: string, format: uuid, nullable: true }
        machineName: { type: string, nullable: true, description: "For a friend, who cannot list the farm's machines." }
        status: { $ref: '#/components/schemas/TaskStatus' }
        commentCount: { type: integer }
        version: { type: integer, description: The `seq` of the task's latest event. }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time, description: The time of the latest edit or status change. It never decreases. }
        finishedAt: { type: string, format: date-time, nullable: true, description: Set while the task is done or cancelled. }
        overwroteChange:
          type: boolean
          description: Only in the reply to an edit. True if the edit replaced a change made after `baseUpdatedAt`.
          x-oapi-codegen-extra-tags: { db: '-' }
    TaskList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Task' } }
        nextCursor: { type: string, nullable: true }
    TaskCreation:
      type: object
      required: [id, title, assigneeId]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/TaskTitle' }
        assigneeId: { type: string, format: uuid, description: A member or an accepted friend of the farm. }
        notes: { $ref: '#/components/schemas/TaskNotes' }
        dueAt: { type: string, format: date-time, nullable: true }
        placemarkId: { type: string, format: uuid, nullable: true }
        machineId: { type: string, format: uuid, nullable: true }
        updatedAt: { type: string, format: date-time, description: When the user created the task. Capped at the server's time. }
    TaskUpdate:
      type: object
      required: [updatedAt]
      properties:
        title: { $ref: '#/components/schemas/TaskTitle' }
        assigneeId: { type: string, format: uuid }
        notes: { $ref: '#/components/schemas/TaskNotes' }
        dueAt:
          type: string
          format: date-time
          nullable: true
          x-go-type: nullable.Nullable[time.Time]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
        placemarkId:
          type: string
          format: uuid
          nullable: true
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
        machineId:
          type: string
          format: uuid
          nullable: true
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
        updatedAt: { type: string, format: date-time, description: When the user made the edit. Capped at the server's time. }
        baseUpdatedAt: { type: string, format: date-time, description: The `updatedAt` of the task that the user saw. }
    TaskEventKind: { type: string, enum: [created, statusChanged, comment, photo, edited, reassigned] }
    TaskEvent:
      type: object
      required: [id, taskId, seq, actorId, actor, kind, value, at]
      properties:
        id: { type: string, format: uuid }
        taskId: { type: string, format: uuid }
        seq: { type: integer, description: Counts the task's events from 1. }
        actorId: { type: string, format: uuid }
        actor: { nullable: true, description: Null for a former member., allOf: [{ $ref: '#/components/schemas/Person' }] }
        kind: { $ref: '#/components/schemas/TaskEventKind' }
        value:
          type: string
          description: >-
            `statusChanged`: the new status. `comment`: the text. `photo`: the photo's id. `edited`: the names of the
            changed fields, separated by commas. `reassigned`: the new assignee's id. `created`: empty.
        at: { type: string, format: date-time }
        assignee: { description: 'Only with `reassigned`; absent for a former member.', allOf: [{ $ref: '#/components/schemas/Person' }] }
        task:
          description: Only in the reply to a create. The task in its current state.
          allOf: [{ $ref: '#/components/schemas/Task' }]
          x-oapi-codegen-extra-tags: { db: '-' }
    TaskEventList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TaskEvent' } }
        nextCursor: { type: string, nullable: true }
    TaskEventCreation:
      type: object
      description: '`value` is the new status or the text of the comment.'
      required: [id, kind, value]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [statusChanged, comment] }
        value: { $ref: '#/components/schemas/TaskComment' }
        at: { type: string, format: date-time, description: When the user acted. Capped at the server's time. }
x-server-events:
        task:changed: { $ref: '#/components/schemas/Task' }
