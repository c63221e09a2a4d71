// Generated from server/openapi.yaml by `npm run generate`. Do not edit.
export const TEXT_LIMITS = {
    Email: { minLength: 3, maxLength: 254 },
    DisplayName: { minLength: 1, maxLength: 60 },
    FarmName: { minLength: 2, maxLength: 60 },
    TypedCode: { minLength: 1, maxLength: 32 },
    MachineName: { minLength: 1, maxLength: 60 },
    PlacemarkName: { minLength: 1, maxLength: 120 },
    PlacemarkNote: { minLength: 0, maxLength: 2000 },
    TaskTitle: { minLength: 1, maxLength: 120 },
    TaskNotes: { minLength: 0, maxLength: 2000 },
    TaskComment: { minLength: 1, maxLength: 2000 },
    MessageText: { minLength: 0, maxLength: 4000 },
    PasskeyName: { minLength: 1, maxLength: 100 },
} as const;
