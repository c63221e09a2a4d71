paths:
  /farms/{farmId}/placemarks:
    post:
      operationId: createPlacemark
      summary: Adds a placemark. Any member can. 404 for the `id` of a deleted placemark or of another user's.
      parameters: [{ $ref: '#/components/parameters/FarmId' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PlacemarkCreation' } } }
      responses:
        '200':
          description: The stored placemark.
          content: { application/json: { schema: { $ref: '#/components/schemas/Placemark' } } }
        default: { $ref: '#/components/responses/Error' }
  /placemarks:
    get:
      operationId: listPlacemarks
      summary: Lists the placemarks of the caller's farm and those shared with the caller.
      description: Pages vary in size. A placemark never moves to another page, so a change alters the ETag of one page.
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/PlacemarkList' } } }
        default: { $ref: '#/components/responses/Error' }
  /placemarks/{id}:
    get:
      operationId: getPlacemark
      summary: Returns a placemark that the caller may see.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The placemark.
          content: { application/json: { schema: { $ref: '#/components/schemas/Placemark' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updatePlacemark
      summary: Edits a placemark. Any member can; only its creator or an admin changes who sees it. 409 `edit_conflict`.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PlacemarkUpdate' } } }
      responses:
        '200':
          description: The placemark, with `overwroteChange`.
          content: { application/json: { schema: { $ref: '#/components/schemas/Placemark' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePlacemark
      summary: Deletes a placemark and its photos. Its creator or an admin can.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The placemark is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /placemarks/{id}/shares/{userId}:
    put:
      operationId: sharePlacemark
      summary: Adds one accepted friend to those who see a placemark, and leaves `updatedAt` alone. Its creator or an admin can.
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/UserId' }]
      responses:
        '200':
          description: The placemark.
          content: { application/json: { schema: { $ref: '#/components/schemas/Placemark' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PlacemarkType: { type: string, enum: [fieldEntrance, gullyCover, hazard, fuel, other] }
    PlacemarkVisibility: { type: string, enum: [farm, farmAndFriends] }
    PlacemarkName: { type: string, minLength: 1, maxLength: 120 }
    PlacemarkNote: { type: string, minLength: 0, maxLength: 2000 }
    SharedFriendIds:
      type: array
      description: >-
        User ids. The server keeps those of the farm's accepted friends, and none while `visibility` is `farm`. A friend
        receives only their own id.
      maxItems: 500
      items: { type: string, format: uuid }
    Placemark:
      type: object
      required: [id, farmId, farmName, creatorId, creator, type, name, note, lat, lng, visibility, sharedFriendIds, photos, revision, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        farmId: { type: string, format: uuid }
        farmName: { type: string }
        creatorId: { type: string, format: uuid }
        creator: { nullable: true, description: Null for a former member., allOf: [{ $ref: '#/components/schemas/Person' }] }
        type: { $ref: '#/components/schemas/PlacemarkType' }
        name: { type: string }
        note: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        visibility: { $ref: '#/components/schemas/PlacemarkVisibility' }
        sharedFriendIds: { $ref: '#/components/schemas/SharedFriendIds' }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' }, x-oapi-codegen-extra-tags: { db: '-' } }
        revision: { type: integer, description: 'Increases with every write, so that a client can order replies and events.' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time, description: The time of the latest edit. Photos leave it alone. }
        overwroteChange:
          type: boolean
          description: Present in the reply to an edit. True if the edit replaced a version newer than its `baseUpdatedAt`.
          x-oapi-codegen-extra-tags: { db: '-' }
    PlacemarkList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Placemark' } }
        nextCursor: { type: string }
    PlacemarkCreation:
      type: object
      required: [id, type, name, lat, lng, visibility]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/PlacemarkType' }
        name: { $ref: '#/components/schemas/PlacemarkName' }
        note: { $ref: '#/components/schemas/PlacemarkNote' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        visibility: { $ref: '#/components/schemas/PlacemarkVisibility' }
        sharedFriendIds: { $ref: '#/components/schemas/SharedFriendIds' }
        updatedAt: { type: string, format: date-time, description: When the user acted. Capped at the server's time. }
    PlacemarkUpdate:
      type: object
      required: [updatedAt]
      properties:
        type: { $ref: '#/components/schemas/PlacemarkType' }
        name: { $ref: '#/components/schemas/PlacemarkName' }
        note: { $ref: '#/components/schemas/PlacemarkNote' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        visibility: { $ref: '#/components/schemas/PlacemarkVisibility' }
        sharedFriendIds: { $ref: '#/components/schemas/SharedFriendIds' }
        updatedAt: { type: string, format: date-time, description: When the user acted. Capped at the server's time. }
        baseUpdatedAt: { type: string, format: date-time, description: The `updatedAt` that the user saw. }
    PlacemarkRemoval:
      type: object
      description: The placemark was deleted, or is no longer shared with the recipient.
      required: [id]
      properties:
        id: { type: string, format: uuid }
x-server-events:
        placemark:changed: { $ref: '#/components/schemas/Placemark' }
        placemark:removed: { $ref: '#/components/schemas/PlacemarkRemoval' }
