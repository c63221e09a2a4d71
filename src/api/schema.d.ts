// Generated from server/openapi.yaml by `npm run generate`. Do not edit.
export interface paths {
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Reports whether the database is reachable. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mails a six-digit code and cancels the previous one. Limited to 10 an hour per e-mail address. */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchanges a code for a token. The first sign-in creates the account. 401 `wrong_code`. */
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/sharing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Turns location sharing on for the calling token, or off for the user, which deletes the stored fix. */
        put: operations["setSharing"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/locations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stores the caller's latest fix. 409 `sharing_off`; 403 without a farm. */
        post: operations["updateLocation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/farms/{farmId}/locations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the latest fix of each member who is sharing. */
        get: operations["listLocations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revokes the calling token, closes its sockets and ends the sharing that it turned on. */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the caller with their farm and membership. */
        get: operations["getMe"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Changes the caller's name or colour. */
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/farms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Creates a farm with the caller as its owner and admin. 409 `already_in_farm`. */
        post: operations["createFarm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/farms/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Joins the farm that has the invite code. 404 for an unknown code; 409 `already_in_farm`. */
        post: operations["joinFarm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/farms/{farmId}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the farm's members in the order in which they joined. */
        get: operations["listMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        ErrorBody: {
            /** @description 400 `validation_failed`; 401 `unauthorized` or `wrong_code`; 403 `forbidden`; 404 `not_found`, also for a record that the caller may not see; 409 with a code that the operation names; 413 `payload_too_large`; 429 `rate_limited` with `Retry-After`; 500 `internal`; 503 `unavailable`. */
            code: string;
            message: string;
            /** @description Present with `wrong_code`. */
            remainingAttempts?: number;
        };
        /** @description The reply to a socket event that requests one. */
        Acknowledgement: {
            ok: boolean;
            /** @description As in ErrorBody; present when `ok` is false. */
            code?: string;
            message?: string;
            /** @description The record that the event stored. */
            result?: unknown;
        };
        CollectionChange: {
            collection: components["schemas"]["Collection"];
        };
        /**
         * @description A list that the client fetches again.
         * @enum {string}
         */
        Collection: "me" | "members" | "locations" | "tasks" | "machines" | "trackSessions" | "placemarks" | "conversations" | "friendships" | "notifications" | "passkeys";
        /** Format: double */
        Latitude: number;
        /** Format: double */
        Longitude: number;
        Colour: string;
        /** @description Compared without letter case. */
        Email: string;
        SignInCodeRequest: {
            email: components["schemas"]["Email"];
        };
        SignInCodeVerification: {
            email: components["schemas"]["Email"];
            /** @description Six digits; spaces and hyphens are ignored. */
            code: string;
        };
        Session: {
            /** @description Expires after 90 days without use. */
            token: string;
            user: components["schemas"]["User"];
        };
        SharingUpdate: {
            sharingOn: boolean;
        };
        LocationUpdate: {
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            /**
             * Format: double
             * @description A fix above 50 is dropped.
             */
            accuracyM: number;
            /** Format: double */
            speedMps?: number | null;
            /**
             * Format: date-time
             * @description Capped at the server's time.
             */
            recordedAt: string;
        };
        LocationFix: {
            /** Format: uuid */
            userId: string;
            /** Format: uuid */
            farmId: string;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            /** Format: double */
            accuracyM: number;
            /** Format: double */
            speedMps: number | null;
            /** Format: date-time */
            recordedAt: string;
        };
        LocationFixList: {
            items: components["schemas"]["LocationFix"][];
        };
        LocationRemoval: {
            /** Format: uuid */
            userId: string;
        };
        DisplayName: string;
        FarmName: string;
        /** @description Letter case, spaces and hyphens are ignored. */
        TypedCode: string;
        /** @enum {string} */
        Role: "admin" | "member";
        User: {
            /** Format: uuid */
            id: string;
            /** @description Empty until the user has given a name. */
            displayName: string;
            email: string;
            colour: components["schemas"]["Colour"];
            friendCode: string;
            /** Format: date-time */
            createdAt: string;
        };
        /** @description A user as another user sees them on a task, message, placemark or track. */
        Person: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            colour: components["schemas"]["Colour"];
        };
        Farm: {
            /** Format: uuid */
            id: string;
            name: string;
            inviteCode: string;
            /** Format: uuid */
            ownerId: string;
            /** Format: date-time */
            createdAt: string;
        };
        Membership: {
            /** Format: uuid */
            farmId: string;
            /** Format: uuid */
            userId: string;
            role: components["schemas"]["Role"];
            sharingOn: boolean;
            /** Format: date-time */
            joinedAt: string;
        };
        Me: {
            user: components["schemas"]["User"];
            farm: components["schemas"]["Farm"] | null;
            membership: components["schemas"]["Membership"] | null;
        };
        Member: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            colour: components["schemas"]["Colour"];
            role: components["schemas"]["Role"];
            sharingOn: boolean;
            /** Format: date-time */
            joinedAt: string;
        };
        MemberList: {
            items: components["schemas"]["Member"][];
        };
        ProfileUpdate: {
            displayName?: components["schemas"]["DisplayName"];
            colour?: components["schemas"]["Colour"];
        };
        FarmCreation: {
            name: components["schemas"]["FarmName"];
        };
        FarmJoin: {
            inviteCode: components["schemas"]["TypedCode"];
        };
        /** @enum {string} */
        PhotoOwnerType: "task" | "placemark" | "message";
        Photo: {
            /** Format: uuid */
            id: string;
            ownerType: components["schemas"]["PhotoOwnerType"];
            /** Format: uuid */
            ownerId: string;
            width: number;
            height: number;
            /** Format: date-time */
            createdAt: string;
        };
        /** @description The payload of each socket event that a client emits. */
        ClientEvents: {
            "location:update"?: components["schemas"]["LocationUpdate"];
        };
        /** @description The payload of each socket event that the server emits. */
        ServerEvents: {
            "collection:changed"?: components["schemas"]["CollectionChange"];
            "location:changed"?: components["schemas"]["LocationFix"];
            "location:cleared"?: components["schemas"]["LocationRemoval"];
        };
    };
    responses: {
        /** @description The request failed. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["ErrorBody"];
            };
        };
    };
    parameters: {
        Id: string;
        FarmId: string;
        UserId: string;
        /** @description The `nextCursor` of the previous page. */
        Cursor: string;
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type ErrorBody = components['schemas']['ErrorBody'];
export type Acknowledgement = components['schemas']['Acknowledgement'];
export type CollectionChange = components['schemas']['CollectionChange'];
export type Collection = components['schemas']['Collection'];
export type Latitude = components['schemas']['Latitude'];
export type Longitude = components['schemas']['Longitude'];
export type Colour = components['schemas']['Colour'];
export type Email = components['schemas']['Email'];
export type SignInCodeRequest = components['schemas']['SignInCodeRequest'];
export type SignInCodeVerification = components['schemas']['SignInCodeVerification'];
export type Session = components['schemas']['Session'];
export type SharingUpdate = components['schemas']['SharingUpdate'];
export type LocationUpdate = components['schemas']['LocationUpdate'];
export type LocationFix = components['schemas']['LocationFix'];
export type LocationFixList = components['schemas']['LocationFixList'];
export type LocationRemoval = components['schemas']['LocationRemoval'];
export type DisplayName = components['schemas']['DisplayName'];
export type FarmName = components['schemas']['FarmName'];
export type TypedCode = components['schemas']['TypedCode'];
export type Role = components['schemas']['Role'];
export type User = components['schemas']['User'];
export type Person = components['schemas']['Person'];
export type Farm = components['schemas']['Farm'];
export type Membership = components['schemas']['Membership'];
export type Me = components['schemas']['Me'];
export type Member = components['schemas']['Member'];
export type MemberList = components['schemas']['MemberList'];
export type ProfileUpdate = components['schemas']['ProfileUpdate'];
export type FarmCreation = components['schemas']['FarmCreation'];
export type FarmJoin = components['schemas']['FarmJoin'];
export type PhotoOwnerType = components['schemas']['PhotoOwnerType'];
export type Photo = components['schemas']['Photo'];
export type ClientEvents = components['schemas']['ClientEvents'];
export type ServerEvents = components['schemas']['ServerEvents'];
export type ResponseError = components['responses']['Error'];
export type ParameterId = components['parameters']['Id'];
export type ParameterFarmId = components['parameters']['FarmId'];
export type ParameterUserId = components['parameters']['UserId'];
export type ParameterCursor = components['parameters']['Cursor'];
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The database is reachable. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeRequest"];
            };
        };
        responses: {
            /** @description The code was sent. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeVerification"];
            };
        };
        responses: {
            /** @description The new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setSharing: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SharingUpdate"];
            };
        };
        responses: {
            /** @description The caller's membership. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Membership"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateLocation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LocationUpdate"];
            };
        };
        responses: {
            /** @description The fix was stored, or dropped as inaccurate or older than the stored one. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listLocations: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                farmId: components["parameters"]["FarmId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The fixes. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LocationFixList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The token is revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The caller. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Me"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description The changed user. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createFarm: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FarmCreation"];
            };
        };
        responses: {
            /** @description The new farm. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Farm"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    joinFarm: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FarmJoin"];
            };
        };
        responses: {
            /** @description The joined farm. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Farm"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listMembers: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                farmId: components["parameters"]["FarmId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The members. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
}
