paths:
components:
  schemas:
    PhotoOwnerType: { type: string, enum: [task, placemark, message] }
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
