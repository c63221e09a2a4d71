paths:
  /farms/{farmId}/machines:
    get:
      operationId: listMachines
      summary: Lists the farm's machines, including archived ones.
      parameters: [{ $ref: '#/components/parameters/FarmId' }]
      responses:
        '200':
          description: The machines.
          content: { application/json: { schema: { $ref: '#/components/schemas/MachineList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createMachine
      summary: Adds a machine. Admins only.
      parameters: [{ $ref: '#/components/parameters/FarmId' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MachineCreation' } } }
      responses:
        '200':
          description: The stored machine.
          content: { application/json: { schema: { $ref: '#/components/schemas/Machine' } } }
        default: { $ref: '#/components/responses/Error' }
  /machines/{id}:
    patch:
      operationId: updateMachine
      summary: Edits, archives or restores a machine. Admins only. 409 `edit_conflict`; 409 `machine_in_use` on archiving.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MachineUpdate' } } }
      responses:
        '200':
          description: The changed machine.
          content: { application/json: { schema: { $ref: '#/components/schemas/Machine' } } }
        default: { $ref: '#/components/responses/Error' }
  /track-sessions:
    post:
      operationId: createTrackSession
      summary: >-
        Starts a session with the caller as its driver. 409 `machine_in_use`, `driver_in_session` or `machine_archived`.
        A session with `endedAt` conflicts with nothing.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TrackSessionCreation' } } }
      responses:
        '200':
          description: The stored session.
          content: { application/json: { schema: { $ref: '#/components/schemas/TrackSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /track-sessions/{id}:
    get:
      operationId: getTrackSession
      summary: Returns a session of the caller's farm.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The session.
          content: { application/json: { schema: { $ref: '#/components/schemas/TrackSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /track-sessions/{id}/points:
    post:
      operationId: appendTrackPoints
      summary: >-
        Stores points of the caller's session, in any order. A known `seq` is ignored. Points after `endedAt` are
        discarded, unless the session ended by inactivity: then they move `endedAt`.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TrackPointBatch' } } }
      responses:
        '200':
          description: The session with its new distance.
          content: { application/json: { schema: { $ref: '#/components/schemas/TrackSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /track-sessions/{id}/stop:
    post:
      operationId: stopTrackSession
      summary: Ends a session and discards its later points. For the driver and admins. An ended session stays unchanged.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TrackSessionStop' } } }
      responses:
        '200':
          description: The ended session.
          content: { application/json: { schema: { $ref: '#/components/schemas/TrackSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /track-sessions/{id}/line:
    get:
      operationId: getTrackLine
      summary: Returns the session's simplified line, or the part of it that changed after `sinceRevision`.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: sinceRevision, in: query, schema: { type: integer, minimum: 0, maximum: 2147483647 }, x-go-type-skip-optional-pointer: true }
      responses:
        '200':
          description: The changed chunks.
          content: { application/json: { schema: { $ref: '#/components/schemas/TrackLineUpdate' } } }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/track-sessions:
    get:
      operationId: listTrackSessions
      summary: >-
        Lists the sessions that overlap the interval from `from` up to but excluding `to`, earliest first. An active
        session has no end, and a missing bound sets no limit.
      parameters:
        - { $ref: '#/components/parameters/FarmId' }
        - { name: from, in: query, schema: { type: string, format: date-time } }
        - { name: to, in: query, schema: { type: string, format: date-time } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: One page of sessions.
          content: { application/json: { schema: { $ref: '#/components/schemas/TrackSessionList' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    MachineName: { type: string, minLength: 1, maxLength: 60 }
    MachineKind: { type: string, enum: [tractor, combine, trailer, sprayer, other] }
    Machine:
      type: object
      required: [id, farmId, name, kind, colour, archived, updatedAt]
      properties:
        id: { type: string, format: uuid }
        farmId: { type: string, format: uuid }
        name: { type: string }
        kind: { $ref: '#/components/schemas/MachineKind' }
        colour: { $ref: '#/components/schemas/Colour' }
        archived: { type: boolean }
        updatedAt: { type: string, format: date-time }
        overwroteChange:
          type: boolean
          description: In the reply to an edit with `baseUpdatedAt`, whether it replaced a later version.
          x-oapi-codegen-extra-tags: { db: '-' }
    MachineList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Machine' } }
    MachineCreation:
      type: object
      required: [id, name, kind, colour]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/MachineName' }
        kind: { $ref: '#/components/schemas/MachineKind' }
        colour: { $ref: '#/components/schemas/Colour' }
        updatedAt: { type: string, format: date-time }
    MachineUpdate:
      type: object
      required: [updatedAt]
      properties:
        name: { $ref: '#/components/schemas/MachineName' }
        kind: { $ref: '#/components/schemas/MachineKind' }
        colour: { $ref: '#/components/schemas/Colour' }
        archived: { type: boolean }
        updatedAt: { type: string, format: date-time }
        baseUpdatedAt: { type: string, format: date-time }
    TrackSessionState: { type: string, enum: [active, ended] }
    TrackEndReason:
      type: string
      description: '`inactivity` is the automatic close after 2 h without a point. `accessEnded`: the driver signed out or left the farm.'
      enum: [driver, admin, inactivity, accessEnded]
    TrackSession:
      type: object
      required: [id, farmId, machineId, driverId, startedAt, endedAt, distanceM, state, revision]
      properties:
        id: { type: string, format: uuid }
        farmId: { type: string, format: uuid }
        machineId: { type: string, format: uuid }
        driverId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, nullable: true }
        endReason: { $ref: '#/components/schemas/TrackEndReason' }
        distanceM: { type: number, format: double, description: 'Computed from all points, not from the simplified line.' }
        state: { $ref: '#/components/schemas/TrackSessionState' }
        revision: { type: integer, description: Starts at 0 and increases with each change. }
    TrackSessionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TrackSession' } }
        nextCursor: { type: string }
    TrackSessionCreation:
      type: object
      required: [id, machineId, startedAt]
      properties:
        id: { type: string, format: uuid }
        machineId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, nullable: true }
    TrackSessionStop:
      type: object
      required: [endedAt]
      properties:
        endedAt: { type: string, format: date-time }
    TrackPoint:
      type: object
      required: [seq, lat, lng, recordedAt]
      properties:
        seq: { type: integer, minimum: 0, maximum: 9999999 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        recordedAt: { type: string, format: date-time }
    TrackPointBatch:
      type: object
      required: [points]
      properties:
        points: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/TrackPoint' } }
    TrackChunk:
      type: object
      description: A part of a line. It replaces any earlier chunk with its index; the line is all chunks in index order.
      required: [index, polyline]
      properties:
        index: { type: integer }
        polyline: { type: string, description: In the Encoded Polyline format with 5 decimal places. It can be empty. }
    TrackLineUpdate:
      type: object
      description: >-
        Brings a copy of a line from `sinceRevision` to `revision`. The line of an active session does not advance while
        its driver's location sharing is off.
      required: [sinceRevision, revision, chunks]
      properties:
        sinceRevision: { type: integer }
        revision: { type: integer }
        chunks: { type: array, items: { $ref: '#/components/schemas/TrackChunk' } }
    TrackChange:
      type: object
      required: [session, line]
      properties:
        session: { $ref: '#/components/schemas/TrackSession' }
        line: { $ref: '#/components/schemas/TrackLineUpdate' }
x-server-events:
        track:changed: { $ref: '#/components/schemas/TrackChange' }
