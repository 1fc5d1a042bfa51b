openapi: 3.0.3
info:
  title: Fieldstone API
  version: 0.1.0
  description: Accounts, workspaces and offline-first sync. Timestamps are ISO 8601 in UTC.
servers:
  - url: /
security:
  - bearerToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Answers 200 when the server and its database are ready.
      security: []
      responses:
        '200':
          description: Ready.
          content:
            application/json:
              schema:
                type: object
                required: [status, service]
                properties:
                  status: { type: string, enum: [ok] }
                  service: { type: string, enum: [fieldstone] }
        default: { $ref: '#/components/responses/Error' }

  /join:
    get:
      operationId: getJoinPage
      summary: The page that an invitation mail links to. It opens the app on this server.
      security: []
      # Mail gateways append their own parameters to links.
      x-eov-allow-unknown-query-parameters: true
      parameters:
        - name: email
          in: query
          allowEmptyValue: true
          allowReserved: true
          schema: { type: string }
      responses:
        '200':
          description: An HTML page.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }

  /auth/code:
    post:
      operationId: requestCode
      summary: Mails a six-digit sign-in code.
      description: Errors are `invalid_request`, `rate_limited` and `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string }
      responses:
        '200':
          description: The same answer whether or not the address may sign in.
          content:
            application/json:
              schema: { type: object }
        default: { $ref: '#/components/responses/Error' }

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchanges a sign-in code for a session token.
      description: Errors are `invalid_request`, `invalid_code` and `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { type: string }
                code: { type: string }
                device: { $ref: '#/components/schemas/Device' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-out:
    post:
      operationId: signOut
      summary: Ends this session and closes its sockets.
      responses:
        '204': { description: Signed out. }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getProfile
      summary: Returns the signed-in user.
      responses:
        '200': { $ref: '#/components/responses/Profile' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProfile
      summary: Sets the user's name. It reaches other members through pull.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [displayName]
              properties:
                displayName: { type: string }
      responses:
        '200': { $ref: '#/components/responses/Profile' }
        default: { $ref: '#/components/responses/Error' }

  /workspaces:
    get:
      operationId: listWorkspaces
      summary: Lists the workspaces in which the user is an active member.
      responses:
        '200':
          description: The workspaces, without deleted ones.
          content:
            application/json:
              schema:
                type: object
                required: [workspaces, user, serverTime, syncEpoch]
                properties:
                  workspaces:
                    type: array
                    items: { $ref: '#/components/schemas/WorkspaceSummary' }
                  user: { $ref: '#/components/schemas/User' }
                  serverTime: { $ref: '#/components/schemas/Timestamp' }
                  syncEpoch:
                    type: string
                    description: Changes when the database is restored from a backup.
        default: { $ref: '#/components/responses/Error' }

  /workspaces/{workspaceId}/members:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    post:
      operationId: inviteMember
      summary: Invites an address. Owners only.
      description: Errors include `already_member`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, role]
              properties:
                email: { type: string }
                role: { $ref: '#/components/schemas/Role' }
      responses:
        '201': { $ref: '#/components/responses/Member' }
        default: { $ref: '#/components/responses/Error' }

  /workspaces/{workspaceId}/members/{membershipId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - name: membershipId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Id' }
    patch:
      operationId: changeMemberRole
      summary: Changes a role. Owners only.
      description: Errors include `last_owner`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [role]
              properties:
                role: { $ref: '#/components/schemas/Role' }
      responses:
        '200': { $ref: '#/components/responses/Member' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeMember
      summary: Removes a member. Owners remove anyone; every member can remove themselves.
      description: Errors include `last_owner`.
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Error' }

  /sync/push:
    post:
      operationId: pushChanges
      summary: Applies an ordered batch of items in one transaction.
      description: The body may be gzip-compressed, and is at most 10 MB after decompression.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [workspaceId, batchId, items]
              properties:
                workspaceId: { $ref: '#/components/schemas/Id' }
                batchId: { $ref: '#/components/schemas/Id' }
                skipAutomations: { type: boolean }
                items:
                  type: array
                  maxItems: 5000
                  items:
                    description: >-
                      `{type: "value.set", rowId, fieldId, data, updatedAt}`, or
                      `{type: "<record>.<action>", id, data}`. There is no schema here because the
                      server checks each item on its own, so that a malformed one fails alone.
      responses:
        '200':
          description: One result per item, in order. A repeated `batchId` gets the first results.
          content:
            application/json:
              schema:
                type: object
                required: [results, serverTime]
                properties:
                  results:
                    type: array
                    items: { $ref: '#/components/schemas/ItemResult' }
                  serverTime: { $ref: '#/components/schemas/Timestamp' }
        default: { $ref: '#/components/responses/Error' }

  /sync/pull:
    get:
      operationId: pullChanges
      summary: Returns the next page of a workspace's changes.
      description: Errors include `not_found` for a non-member, and `cursor_expired`.
      parameters:
        - name: workspaceId
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - name: since
          in: query
          description: The previous page's cursor. Without it the pull starts from the beginning.
          allowEmptyValue: true
          allowReserved: true
          schema: { type: string }
      responses:
        '200':
          description: A page, read from one snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullPage' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }

  parameters:
    WorkspaceId:
      name: workspaceId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }

  responses:
    Error:
      description: An error. A 429 has a `Retry-After` header.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Profile:
      description: The signed-in user.
      content:
        application/json:
          schema:
            type: object
            required: [user]
            properties:
              user: { $ref: '#/components/schemas/User' }
    Member:
      description: The membership.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Member' }

  schemas:
    Id:
      type: string
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    OptionalId:
      type: string
      nullable: true
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    Timestamp:
      type: string
      pattern: '^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$'
    OptionalTimestamp:
      type: string
      nullable: true
      pattern: '^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$'
    Role:
      type: string
      enum: [owner, editor, viewer]
    WorkspaceKind:
      type: string
      enum: [project, client, activity, other]

    Error:
      type: object
      required: [error]
      properties:
        error:
          type: object
          required: [code, message]
          properties:
            code: { type: string }
            message: { type: string, description: Text for the user. }
            detail: { type: string, description: What was wrong with a malformed request. }

    DeviceProperty:
      type: string
      nullable: true
      maxLength: 200
      pattern: '^[^\x00]*$'
    Device:
      type: object
      properties:
        model: { $ref: '#/components/schemas/DeviceProperty' }
        platform: { $ref: '#/components/schemas/DeviceProperty' }
        appVersion: { $ref: '#/components/schemas/DeviceProperty' }

    User:
      type: object
      required: [id, email, displayName, isAdmin, organization, canCreateWorkspaces]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string, nullable: true }
        isAdmin: { type: boolean }
        organization:
          type: object
          nullable: true
          required: [id, name]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            name: { type: string }
        canCreateWorkspaces: { type: boolean }

    SignInResult:
      type: object
      required: [token, user, serverTime]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        serverTime: { $ref: '#/components/schemas/Timestamp' }

    Member:
      type: object
      required: [id, userId, email, displayName, role, status, isGuest]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/OptionalId' }
        email: { type: string }
        displayName: { type: string, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        status: { type: string, enum: [invited, active, removed] }
        isGuest: { type: boolean, description: Outside the workspace's organization. }

    WorkspaceBase:
      type: object
      required: [id, name, kind, color, templateKey, role, membershipId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        kind: { $ref: '#/components/schemas/WorkspaceKind' }
        color: { type: string }
        templateKey: { type: string, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        membershipId: { $ref: '#/components/schemas/Id' }
    WorkspaceSummary:
      allOf:
        - $ref: '#/components/schemas/WorkspaceBase'
        - type: object
          required: [cursor]
          properties:
            cursor: { type: string, description: What a completed pull would return now. }
    Workspace:
      allOf:
        - $ref: '#/components/schemas/WorkspaceBase'
        - type: object
          required: [createdBy, createdAt, updatedBy, updatedAt]
          properties:
            createdBy: { $ref: '#/components/schemas/Id' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedBy: { $ref: '#/components/schemas/Id' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }

    SyncedRecord:
      type: object
      required: [id, createdBy, updatedBy, updatedAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        createdBy: { $ref: '#/components/schemas/Id' }
        updatedBy: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/OptionalTimestamp' }
    Table:
      allOf:
        - $ref: '#/components/schemas/SyncedRecord'
        - type: object
          required: [name, position, groupFieldId]
          properties:
            name: { type: string }
            position: { type: integer }
            groupFieldId: { $ref: '#/components/schemas/OptionalId' }
    Field:
      allOf:
        - $ref: '#/components/schemas/SyncedRecord'
        - type: object
          required: [tableId, name, type, required, options, position, revisionId, conversion]
          properties:
            tableId: { $ref: '#/components/schemas/Id' }
            name: { type: string }
            type: { type: string }
            required: { type: boolean }
            options: { type: object, additionalProperties: true }
            position: { type: integer }
            revisionId: { $ref: '#/components/schemas/OptionalId' }
            conversion: { type: object, nullable: true, additionalProperties: true }
    Row:
      allOf:
        - $ref: '#/components/schemas/SyncedRecord'
        - type: object
          required: [tableId, version, createdAt, values]
          properties:
            tableId: { $ref: '#/components/schemas/Id' }
            version: { type: integer }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            values:
              type: object
              description: By field id.
              additionalProperties: { $ref: '#/components/schemas/Value' }
    Value:
      type: object
      required: [data, updatedAt, updatedBy]
      properties:
        data: { description: Depends on the field's type. Null is a cleared value. }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        updatedBy: { $ref: '#/components/schemas/Id' }

    ItemResult:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok, failed] }
        code:
          type: string
          enum:
            - forbidden
            - conflict
            - row_deleted
            - field_deleted
            - not_found
            - invalid_value
            - invalid_item
            - internal_error
        reason: { type: string, description: Text for the user. }

    PullPage:
      type: object
      required:
        [cursor, hasMore, remainingRowCount, serverTime, workspace, members, tables, fields, rows]
      properties:
        cursor: { type: string }
        hasMore: { type: boolean }
        remainingRowCount: { type: integer, description: Rows that follow this page. }
        serverTime: { $ref: '#/components/schemas/Timestamp' }
        workspace: { $ref: '#/components/schemas/Workspace' }
        members:
          type: array
          items: { $ref: '#/components/schemas/Member' }
        tables:
          type: array
          items: { $ref: '#/components/schemas/Table' }
        fields:
          type: array
          items: { $ref: '#/components/schemas/Field' }
        rows:
          type: array
          items: { $ref: '#/components/schemas/Row' }
