paths:
  /photos:
    post:
      operationId: uploadPhoto
      summary: Adds a photo to a task, placemark or message. 409 `photo_limit` for a full placemark.
      description: >-
        The stored photo is upright and has no metadata. 400 for a file that is not a complete JPEG or exceeds 4096 px
        a side; 413 above 10 MB; 503 if the connection ends early or the disk is full.
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/PhotoUpload' } } }
      responses:
        '200':
          description: The stored photo.
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
        default: { $ref: '#/components/responses/Error' }
  /photos/{id}:
    get:
      operationId: getPhoto
      summary: Returns the JPEG to those who can see its owner.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: size, in: query, schema: { $ref: '#/components/schemas/PhotoSize' } }
      responses:
        '200':
          description: The JPEG.
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePhoto
      summary: Removes a photo from a placemark. The photos of tasks and messages are history and get 403.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The photo was deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PhotoOwnerType: { type: string, enum: [task, placemark, message] }
    PhotoSize:
      type: string
      description: The default is `full`. A thumbnail has a long edge of at most 640 px.
      enum: [full, thumbnail]
    PhotoUpload:
      type: object
      required: [id, ownerType, ownerId, file]
      properties:
        id: { type: string, format: uuid }
        ownerType: { $ref: '#/components/schemas/PhotoOwnerType' }
        ownerId: { type: string, format: uuid }
        file: { type: string, format: binary }
    Photo:
      type: object
      required: [id, ownerType, ownerId, width, height, createdAt]
      properties:
        id: { type: string, format: uuid }
        ownerType: { $ref: '#/components/schemas/PhotoOwnerType' }
        ownerId: { type: string, format: uuid }
        width: { type: integer }
        height: { type: integer }
        createdAt: { type: string, format: date-time }
