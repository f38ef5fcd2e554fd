openapi: 3.0.3
info:
  title: Ditofeito
  version: 1.0.0
paths:
  /account:
    get:
      operationId: account_retrieve
      description: Returns the user, their workspaces and their pending invitations.
      tags:
      - account
      security:
      - accountToken: []
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    put:
      operationId: account_update
      description: Changes the user's name in every workspace.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountNameRequest'
        required: true
      security:
      - accountToken: []
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: account_destroy
      description: Deletes the user and the workspace that they own, with its records
        and media.
      tags:
      - account
      security:
      - accountToken: []
      - memberToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /account/invitations/{member_id}/accept:
    post:
      operationId: account_invitations_accept_create
      description: Joins the workspace and starts a session in it.
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - account
      security:
      - accountToken: []
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /account/invitations/{member_id}/decline:
    post:
      operationId: account_invitations_decline_create
      description: Declines the invitation, which frees its seat.
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - account
      security:
      - accountToken: []
      - memberToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /account/sessions:
    post:
      operationId: account_sessions_create
      description: Starts a session in one of the user's workspaces.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkspaceSelectionRequest'
        required: true
      security:
      - accountToken: []
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /account/workspace:
    post:
      operationId: account_workspace_create
      description: Starts a session in the user's own workspace, which is created
        when they own none.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewWorkspaceRequest'
      security:
      - accountToken: []
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /ai/fill:
    post:
      operationId: ai_fill_create
      description: Turns a recording, a photo or text into operations on a draft order.
        Changes no data.
      tags:
      - ai
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/FillRequest'
            encoding:
              context:
                contentType: application/json
        required: true
      security:
      - guestToken: []
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FillResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api-keys:
    get:
      operationId: api_keys_retrieve
      description: Lists the keys, with the addresses that accept them.
      tags:
      - api-keys
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiKeyList'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: api_keys_create
      description: Creates a key, on the Business plan.
      tags:
      - api-keys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewApiKeyRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedApiKey'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api-keys/{key_id}:
    delete:
      operationId: api_keys_destroy
      description: Revokes a key. Its next request is refused.
      parameters:
      - in: path
        name: key_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - api-keys
      security:
      - memberToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/appointments:
    get:
      operationId: api_v1_appointments_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: List appointments
      parameters:
      - in: query
        name: createdBefore
        schema:
          type: string
          format: date-time
      - in: query
        name: createdFrom
        schema:
          type: string
          format: date-time
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: The `nextCursor` of the previous page.
      - in: query
        name: customerId
        schema:
          type: string
          format: uuid
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: memberId
        schema:
          type: string
          format: uuid
      - in: query
        name: orderId
        schema:
          type: string
          format: uuid
      - in: query
        name: startBefore
        schema:
          type: string
          format: date-time
      - in: query
        name: startFrom
        schema:
          type: string
          format: date-time
      - in: query
        name: updatedFrom
        schema:
          type: string
          format: date-time
        description: For polling changes.
      tags:
      - Appointments
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiAppointmentPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: api_v1_appointments_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Create an appointment
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A unique value. A repeat within 24 hours gets the first response
          again.
      tags:
      - Appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApiAppointmentInputRequest'
            examples:
              Example:
                value:
                  title: Inspection
                  start: '2030-03-04T09:00:00-03:00'
                  end: '2030-03-04T10:00:00-03:00'
        required: true
      security:
      - apiKey: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiAppointment'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/appointments/{id}:
    get:
      operationId: api_v1_appointments_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Get an appointment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Appointments
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiAppointment'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: api_v1_appointments_partial_update
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Change an appointment
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A unique value. A repeat within 24 hours gets the first response
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedApiAppointmentInputRequest'
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiAppointment'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: api_v1_appointments_destroy
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Delete an appointment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Appointments
      security:
      - apiKey: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/assets:
    get:
      operationId: api_v1_assets_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: List assets
      parameters:
      - in: query
        name: createdBefore
        schema:
          type: string
          format: date-time
      - in: query
        name: createdFrom
        schema:
          type: string
          format: date-time
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: The `nextCursor` of the previous page.
      - in: query
        name: customerId
        schema:
          type: string
          format: uuid
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
        description: Every word must match. Ignores case, accents and punctuation.
      - in: query
        name: updatedFrom
        schema:
          type: string
          format: date-time
        description: For polling changes.
      tags:
      - Assets
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiAssetPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: api_v1_assets_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Create an asset
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A unique value. A repeat within 24 hours gets the first response
          again.
      tags:
      - Assets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApiAssetInputRequest'
            examples:
              Example:
                value:
                  label: Honda Civic
                  plate: ABC1D23
      security:
      - apiKey: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiAsset'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/assets/{id}:
    get:
      operationId: api_v1_assets_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Get an asset
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Assets
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiAsset'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: api_v1_assets_partial_update
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Change an asset
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A unique value. A repeat within 24 hours gets the first response
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Assets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedApiAssetInputRequest'
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiAsset'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: api_v1_assets_destroy
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Delete an asset
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Assets
      security:
      - apiKey: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/catalog:
    get:
      operationId: api_v1_catalog_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: List catalog items
      parameters:
      - in: query
        name: createdBefore
        schema:
          type: string
          format: date-time
      - in: query
        name: createdFrom
        schema:
          type: string
          format: date-time
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: The `nextCursor` of the previous page.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
        description: Every word must match. Ignores case, accents and punctuation.
      - in: query
        name: type
        schema:
          enum:
          - service
          - part
          type: string
          x-spec-enum-id: 7e067c989f4af2bf
          minLength: 1
      - in: query
        name: updatedFrom
        schema:
          type: string
          format: date-time
        description: For polling changes.
      tags:
      - Catalog items
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiCatalogItemPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: api_v1_catalog_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Create a catalog item
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A unique value. A repeat within 24 hours gets the first response
          again.
      tags:
      - Catalog items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApiCatalogItemInputRequest'
            examples:
              Example:
                value:
                  type: service
                  name: Oil change
                  priceCents: 12000
        required: true
      security:
      - apiKey: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiCatalogItem'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/catalog/{id}:
    get:
      operationId: api_v1_catalog_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Get a catalog item
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Catalog items
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiCatalogItem'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: api_v1_catalog_partial_update
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Change a catalog item
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A unique value. A repeat within 24 hours gets the first response
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Catalog items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedApiCatalogItemInputRequest'
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiCatalogItem'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: api_v1_catalog_destroy
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Delete a catalog item
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Catalog items
      security:
      - apiKey: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/customers:
    get:
      operationId: api_v1_customers_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: List customers
      parameters:
      - in: query
        name: createdBefore
        schema:
          type: string
          format: date-time
      - in: query
        name: createdFrom
        schema:
          type: string
          format: date-time
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: The `nextCursor` of the previous page.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
        description: Every word must match. Ignores case, accents and punctuation.
      - in: query
        name: updatedFrom
        schema:
          type: string
          format: date-time
        description: For polling changes.
      tags:
      - Customers
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiCustomerPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: api_v1_customers_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Create a customer
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A unique value. A repeat within 24 hours gets the first response
          again.
      tags:
      - Customers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApiCustomerInputRequest'
            examples:
              Example:
                value:
                  name: Ana Souza
                  phone: '+5511961234567'
        required: true
      security:
      - apiKey: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiCustomer'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/customers/{id}:
    get:
      operationId: api_v1_customers_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Get a customer
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Customers
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiCustomer'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: api_v1_customers_partial_update
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Change a customer
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A unique value. A repeat within 24 hours gets the first response
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Customers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedApiCustomerInputRequest'
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiCustomer'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: api_v1_customers_destroy
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Delete a customer
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Customers
      security:
      - apiKey: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/orders:
    get:
      operationId: api_v1_orders_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: List orders
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          format: uuid
      - in: query
        name: assigneeId
        schema:
          type: string
          format: uuid
      - in: query
        name: createdBefore
        schema:
          type: string
          format: date-time
      - in: query
        name: createdFrom
        schema:
          type: string
          format: date-time
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: The `nextCursor` of the previous page.
      - in: query
        name: customerId
        schema:
          type: string
          format: uuid
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: number
        schema:
          type: integer
          maximum: 999999999
          minimum: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
        description: Every word must match. Ignores case, accents and punctuation.
      - in: query
        name: stageId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          enum:
          - quote
          - approved
          - in_progress
          - completed
          - cancelled
          type: string
          x-spec-enum-id: 00772ad7f2b78168
          minLength: 1
      - in: query
        name: updatedFrom
        schema:
          type: string
          format: date-time
        description: For polling changes.
      tags:
      - Orders
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiOrderPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: api_v1_orders_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Create an order
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A unique value. A repeat within 24 hours gets the first response
          again.
      tags:
      - Orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApiOrderInputRequest'
            examples:
              Example:
                value:
                  items:
                  - name: Oil change
                    qty: '1'
                    unitPriceCents: 12000
      security:
      - apiKey: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiOrder'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/orders/{id}:
    get:
      operationId: api_v1_orders_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Get an order
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Orders
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiOrder'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: api_v1_orders_partial_update
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Change an order
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A unique value. A repeat within 24 hours gets the first response
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedApiOrderInputRequest'
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiOrder'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/orders/{id}/status:
    post:
      operationId: api_v1_orders_status_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Move an order's status
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A unique value. A repeat within 24 hours gets the first response
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApiStatusInputRequest'
        required: true
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiOrder'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/payments:
    get:
      operationId: api_v1_payments_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: List payments
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
        description: '`true` leaves out voided payments.'
      - in: query
        name: createdBefore
        schema:
          type: string
          format: date-time
      - in: query
        name: createdFrom
        schema:
          type: string
          format: date-time
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: The `nextCursor` of the previous page.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: method
        schema:
          enum:
          - cash
          - card
          - transfer
          - pix
          - link
          type: string
          x-spec-enum-id: 372f8b29089f21b1
          minLength: 1
      - in: query
        name: orderId
        schema:
          type: string
          format: uuid
      - in: query
        name: paidBefore
        schema:
          type: string
          format: date-time
      - in: query
        name: paidFrom
        schema:
          type: string
          format: date-time
      - in: query
        name: updatedFrom
        schema:
          type: string
          format: date-time
        description: For polling changes.
      tags:
      - Payments
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiPaymentPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: api_v1_payments_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Create a payment
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A unique value. A repeat within 24 hours gets the first response
          again.
      tags:
      - Payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApiPaymentInputRequest'
            examples:
              Example:
                value:
                  orderId: 7b0c1f0e-52d4-4a41-9d57-0f6f3c1e8a20
                  amountCents: 12000
                  method: pix
        required: true
      security:
      - apiKey: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiPayment'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/payments/{id}:
    get:
      operationId: api_v1_payments_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Get a payment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Payments
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiPayment'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/payments/{id}/void:
    post:
      operationId: api_v1_payments_void_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      summary: Void a payment
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A unique value. A repeat within 24 hours gets the first response
          again.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - Payments
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiPayment'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/workspace:
    get:
      operationId: api_v1_workspace_retrieve
      summary: Get the business, with its stages and members
      tags:
      - Workspace
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiWorkspace'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/email/request:
    post:
      operationId: auth_email_request_create
      description: Mails a sign-in code. The answer is the same for a known and an
        unknown address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmailCodeSent'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/email/verify:
    post:
      operationId: auth_email_verify_create
      description: Signs in with a mailed code, and creates the account on first use.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/guest:
    post:
      operationId: auth_guest_create
      description: Issues a token that is valid for `POST /ai/fill` alone.
      tags:
      - auth
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestToken'
          description: ''
  /auth/oauth:
    post:
      operationId: auth_oauth_create
      description: Signs in with a provider's code, and creates the account on first
        use.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OAuthSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '424':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/oauth/start:
    post:
      operationId: auth_oauth_start_create
      description: Starts a provider sign-in that is bound to a PKCE challenge.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OAuthStartRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OAuthAttempt'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: Rotates the tokens. The call can be repeated until the new refresh
        token is used.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      description: Revokes the session of a refresh token. An invalid token is ignored.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /billing/app-store/notifications:
    post:
      operationId: billing_app_store_notifications_create
      description: Receives App Store Server Notifications, version 2.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppStoreNotificationRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /billing/google-play/notifications:
    post:
      operationId: billing_google_play_notifications_create
      description: Receives real-time developer notifications, by authenticated Pub/Sub
        push.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PubSubPushRequest'
        required: true
      responses:
        '200':
          description: No response body
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /billing/plan:
    get:
      operationId: billing_plan_retrieve
      description: Returns the workspace's plan, and the subscription behind it.
      tags:
      - billing
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanStatus'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /billing/purchases:
    post:
      operationId: billing_purchases_create
      description: Verifies a purchase with its store and binds it to the workspace.
        Safe to repeat.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanStatus'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /board/code:
    get:
      operationId: board_code_retrieve
      tags:
      - board
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BoardCode'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: board_code_create
      description: Creates or replaces the code, on the Pro plan or a higher one.
      tags:
      - board
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BoardCode'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: board_code_destroy
      description: Turns the board off. Every TV is disconnected at its next poll.
      tags:
      - board
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BoardCode'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /export:
    get:
      operationId: export_retrieve
      description: Returns everything in the workspace, on every plan.
      parameters:
      - in: query
        name: content
        schema:
          enum:
          - all
          - records
          type: string
          x-spec-enum-id: 0ecb9f2a89bc44c4
          default: all
          minLength: 1
        description: '`records` leaves out photos and files.'
      - in: query
        name: locale
        schema:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 55ff5da32e41a2a0
          minLength: 1
        required: true
      tags:
      - export
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /finance/query:
    post:
      operationId: finance_query_create
      description: Answers a typed or spoken question about the workspace's money.
        Changes no data.
      tags:
      - finance
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/FinanceQuestionRequest'
          application/json:
            schema:
              $ref: '#/components/schemas/FinanceQuestionRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceQueryResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: health_retrieve
      description: Answers 204 when the process is up and reaches the database.
      tags:
      - health
      security:
      - {}
      responses:
        '204':
          description: No response body
  /imports:
    post:
      operationId: imports_create
      description: Imports customers or catalog items from CSV or XLSX. A repeat changes
        nothing.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /invoice-setup:
    get:
      operationId: invoice_setup_retrieve
      description: Returns the business's registration and the public details of its
        certificate.
      tags:
      - invoice-setup
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoiceSetup'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    put:
      operationId: invoice_setup_update
      description: Saves the business's registration. The certificate is uploaded
        first.
      tags:
      - invoice-setup
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IssuerRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoiceSetup'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /invoice-setup/certificate:
    put:
      operationId: invoice_setup_certificate_update
      description: Checks an A1 certificate and stores it encrypted. The password
        is not stored.
      tags:
      - invoice-setup
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CertificateUploadRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoiceSetup'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /invoices/{invoice_id}/cancellation:
    post:
      operationId: invoices_cancellation_create
      description: Starts cancelling an issued invoice. The outcome arrives by sync.
      parameters:
      - in: path
        name: invoice_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoiceCancellationRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /invoices/{invoice_id}/pdf:
    get:
      operationId: invoices_pdf_retrieve
      description: Returns the DANFSe, with a watermark when the invoice is cancelled.
      parameters:
      - in: path
        name: invoice_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /invoices/{invoice_id}/xml:
    get:
      operationId: invoices_xml_retrieve
      description: Returns the NFS-e as Sefin signed it.
      parameters:
      - in: path
        name: invoice_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/xml:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /media:
    post:
      operationId: media_create
      description: Stores a photo, a file or the workspace's logo. Idempotent on `attachmentId`.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MediaUploadRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /media/{id}:
    get:
      operationId: media_retrieve
      description: Returns an attachment or the logo of the member's workspace.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - memberToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /media/{id}/thumbnail:
    get:
      operationId: media_thumbnail_retrieve
      description: Returns an attachment or the logo of the member's workspace.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - memberToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /municipalities:
    get:
      operationId: municipalities_list
      description: Searches Brazil's municipalities by name or IBGE code.
      parameters:
      - in: query
        name: query
        schema:
          type: string
          maxLength: 100
        required: true
      tags:
      - municipalities
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Municipality'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orders/{order_id}/invoice:
    post:
      operationId: orders_invoice_create
      description: Starts issuing, or returns the order's active invoice. The outcome
        arrives by sync.
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewInvoiceRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orders/{order_id}/invoice-preview:
    get:
      operationId: orders_invoice_preview_retrieve
      description: Returns what the order's invoice would say, or why it cannot be
        issued.
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoicePreview'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reports/financial:
    post:
      operationId: reports_financial_create
      description: Returns the period's summary, payments, orders and items, and today's
        receivables.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FinancialReportRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reports/orders:
    post:
      operationId: reports_orders_create
      description: Returns the selected orders, with their items and payments.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderReportRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync:
    post:
      operationId: sync_create
      description: Applies the phone's mutations in order, then returns the next page
        of changes.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /team/invitations:
    post:
      operationId: team_invitations_create
      description: Invites a technician by email. The invitation takes a seat until
        it is answered.
      tags:
      - team
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationRequest'
        required: true
      security:
      - memberToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /team/invitations/{member_id}:
    delete:
      operationId: team_invitations_destroy
      description: Revokes a pending invitation.
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
      security:
      - memberToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /team/invitations/{member_id}/resend:
    post:
      operationId: team_invitations_resend_create
      description: Mails a pending invitation again.
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
      security:
      - memberToken: []
      responses:
        '204':
          description: No response body
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /team/members/{member_id}:
    patch:
      operationId: team_members_partial_update
      description: Deactivates or reactivates a technician, or sets their permissions.
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberAccessRequest'
      security:
      - memberToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    Account:
      type: object
      properties:
        name:
          type: string
        email:
          type: string
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
        invitations:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
      required:
      - email
      - invitations
      - memberships
      - name
    AccountNameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - name
    AiFillPatchRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        source:
          enum:
          - voice
          - photo
          - text
          - correction
          type: string
          x-spec-enum-id: 58498a806d4af278
        snapshotBefore: {}
        fieldsFilled:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
      required:
      - id
    ApiAppointment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        orderId:
          type: string
          format: uuid
          nullable: true
        customerId:
          type: string
          format: uuid
          nullable: true
        memberId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 20000
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        reminderMinutes:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        customer:
          allOf:
          - $ref: '#/components/schemas/ApiCustomerSummary'
          nullable: true
        orderNumber:
          type: integer
          nullable: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - createdAt
      - customer
      - customerId
      - end
      - id
      - memberId
      - notes
      - orderId
      - orderNumber
      - reminderMinutes
      - start
      - title
      - updatedAt
    ApiAppointmentInputRequest:
      type: object
      properties:
        orderId:
          type: string
          format: uuid
          nullable: true
        customerId:
          type: string
          format: uuid
          nullable: true
        memberId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 20000
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        reminderMinutes:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
      required:
      - end
      - start
    ApiAppointmentPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ApiAppointment'
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
      required:
      - nextCursor
      - results
    ApiAsset:
      type: object
      description: A vehicle, a device or a piece of equipment.
      properties:
        id:
          type: string
          format: uuid
        customerId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - vehicle
          - device
          - equipment
          type: string
          x-spec-enum-id: 366eef8247e8efcf
        label:
          type: string
          maxLength: 200
        plate:
          type: string
          nullable: true
          maxLength: 20
        serial:
          type: string
          nullable: true
          maxLength: 100
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - createdAt
      - customerId
      - id
      - kind
      - label
      - plate
      - serial
      - updatedAt
    ApiAssetInputRequest:
      type: object
      properties:
        customerId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - vehicle
          - device
          - equipment
          type: string
          x-spec-enum-id: 366eef8247e8efcf
          description: Defaults to that of the line of work.
        label:
          type: string
          maxLength: 200
        plate:
          type: string
          nullable: true
          maxLength: 20
        serial:
          type: string
          nullable: true
          maxLength: 100
    ApiAssetPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ApiAsset'
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
      required:
      - nextCursor
      - results
    ApiAssetSummary:
      type: object
      properties:
        label:
          type: string
          maxLength: 200
        plate:
          type: string
          nullable: true
          maxLength: 20
        serial:
          type: string
          nullable: true
          maxLength: 100
      required:
      - label
      - plate
      - serial
    ApiCatalogItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - service
          - part
          type: string
          x-spec-enum-id: 7e067c989f4af2bf
        name:
          type: string
          maxLength: 500
        priceCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        unit:
          type: string
          maxLength: 20
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - name
      - priceCents
      - type
      - unit
      - updatedAt
    ApiCatalogItemInputRequest:
      type: object
      properties:
        type:
          enum:
          - service
          - part
          type: string
          x-spec-enum-id: 7e067c989f4af2bf
        name:
          type: string
          minLength: 1
          maxLength: 500
        priceCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        unit:
          type: string
          maxLength: 20
      required:
      - name
    ApiCatalogItemPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ApiCatalogItem'
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
      required:
      - nextCursor
      - results
    ApiCustomer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        phone:
          type: string
          nullable: true
          maxLength: 40
        email:
          type: string
          nullable: true
          maxLength: 254
        taxId:
          type: string
          nullable: true
          maxLength: 32
        address:
          type: string
          maxLength: 500
        notes:
          type: string
          maxLength: 20000
        assets:
          type: array
          items:
            $ref: '#/components/schemas/ApiAsset'
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - address
      - assets
      - createdAt
      - email
      - id
      - name
      - notes
      - phone
      - taxId
      - updatedAt
    ApiCustomerInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type: string
          nullable: true
          maxLength: 40
        email:
          type: string
          nullable: true
          maxLength: 254
        taxId:
          type: string
          nullable: true
          maxLength: 32
        address:
          type: string
          maxLength: 500
        notes:
          type: string
          maxLength: 20000
      required:
      - name
    ApiCustomerPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ApiCustomer'
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
      required:
      - nextCursor
      - results
    ApiCustomerSummary:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        phone:
          type: string
          nullable: true
          maxLength: 40
      required:
      - name
      - phone
    ApiKey:
      type: object
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
          maxLength: 60
        access:
          enum:
          - read_only
          - read_write
          type: string
          x-spec-enum-id: 3d88b3ea32f17474
        suffix:
          type: string
          maxLength: 4
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - access
      - createdAt
      - id
      - label
      - lastUsedAt
      - suffix
    ApiKeyList:
      type: object
      properties:
        keys:
          type: array
          items:
            $ref: '#/components/schemas/ApiKey'
        docsUrl:
          type: string
        mcpUrl:
          type: string
      required:
      - docsUrl
      - keys
      - mcpUrl
    ApiNamedRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    ApiOrder:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
          maximum: 2147483647
          minimum: 1
        status:
          enum:
          - quote
          - approved
          - in_progress
          - completed
          - cancelled
          type: string
          x-spec-enum-id: 00772ad7f2b78168
        customer:
          allOf:
          - $ref: '#/components/schemas/ApiCustomerSummary'
          nullable: true
        asset:
          allOf:
          - $ref: '#/components/schemas/ApiAssetSummary'
          nullable: true
        customerId:
          type: string
          format: uuid
          nullable: true
        assetId:
          type: string
          format: uuid
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        stageId:
          type: string
          format: uuid
          nullable: true
        discountCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        customerNotes:
          type: string
          maxLength: 20000
        internalNotes:
          type: string
          maxLength: 20000
        items:
          type: array
          items:
            $ref: '#/components/schemas/ApiOrderItem'
        totalCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        paidCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        balanceCents:
          type: integer
          description: Total minus paid.
        owedCents:
          type: integer
          description: 0 for a quote or a cancelled order.
        linkUrl:
          type: string
          nullable: true
          readOnly: true
          description: The customer's page. Null for a read-only key, since the page
            approves quotes.
        rating:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        ratingComment:
          type: string
          maxLength: 2000
        rejectionComment:
          type: string
          maxLength: 2000
        sentAt:
          type: string
          format: date-time
          nullable: true
        approvedAt:
          type: string
          format: date-time
          nullable: true
        rejectedAt:
          type: string
          format: date-time
          nullable: true
        startedAt:
          type: string
          format: date-time
          nullable: true
        completedAt:
          type: string
          format: date-time
          nullable: true
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - approvedAt
      - asset
      - assetId
      - assigneeId
      - balanceCents
      - cancelledAt
      - completedAt
      - createdAt
      - customer
      - customerId
      - customerNotes
      - discountCents
      - id
      - internalNotes
      - items
      - linkUrl
      - number
      - owedCents
      - paidCents
      - rating
      - ratingComment
      - rejectedAt
      - rejectionComment
      - sentAt
      - stageId
      - startedAt
      - status
      - totalCents
      - updatedAt
    ApiOrderInputRequest:
      type: object
      properties:
        customerId:
          type: string
          format: uuid
          nullable: true
        assetId:
          type: string
          format: uuid
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        stageId:
          type: string
          format: uuid
          nullable: true
        discountCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        customerNotes:
          type: string
          maxLength: 20000
        internalNotes:
          type: string
          maxLength: 20000
        items:
          type: array
          items:
            $ref: '#/components/schemas/ApiOrderItemInputRequest'
          description: The lines to add or change. The order's other lines are kept.
          maxItems: 500
        removedItemIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        baseStatus:
          enum:
          - quote
          - approved
          - in_progress
          - completed
          - cancelled
          type: string
          x-spec-enum-id: 00772ad7f2b78168
          description: After approval, a change of lines or discount resets the order
            to `quote`. Send the order's current status to confirm that.
    ApiOrderItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        catalogItemId:
          type: string
          format: uuid
          nullable: true
        type:
          enum:
          - service
          - part
          type: string
          x-spec-enum-id: 7e067c989f4af2bf
        name:
          type: string
          maxLength: 500
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,3})?$
        unit:
          type: string
          maxLength: 20
        unitPriceCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        priceMissing:
          type: boolean
        totalCents:
          type: integer
      required:
      - catalogItemId
      - id
      - name
      - priceMissing
      - qty
      - totalCents
      - type
      - unit
      - unitPriceCents
    ApiOrderItemInputRequest:
      type: object
      description: A new line takes its absent fields, the price included, from its
        catalog item.
      properties:
        id:
          type: string
          format: uuid
          description: The line to change. Omit it to add one.
        catalogItemId:
          type: string
          format: uuid
          nullable: true
        type:
          enum:
          - service
          - part
          type: string
          x-spec-enum-id: 7e067c989f4af2bf
        name:
          type: string
          minLength: 1
          maxLength: 500
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,3})?$
        unit:
          type: string
          maxLength: 20
        unitPriceCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
    ApiOrderPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ApiOrder'
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
      required:
      - nextCursor
      - results
    ApiPayment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        orderId:
          type: string
          format: uuid
        amountCents:
          type: integer
          maximum: 99999999999
          minimum: 1
          format: int64
        method:
          enum:
          - cash
          - card
          - transfer
          - pix
          - link
          type: string
          x-spec-enum-id: 372f8b29089f21b1
        paidAt:
          type: string
          format: date-time
        voidedAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - amountCents
      - createdAt
      - id
      - method
      - orderId
      - paidAt
      - updatedAt
      - voidedAt
    ApiPaymentInputRequest:
      type: object
      properties:
        orderId:
          type: string
          format: uuid
        amountCents:
          type: integer
          maximum: 99999999999
          minimum: 1
          format: int64
        method:
          enum:
          - cash
          - card
          - transfer
          - pix
          - link
          type: string
          x-spec-enum-id: 372f8b29089f21b1
        paidAt:
          type: string
          format: date-time
          description: Defaults to now, and is never later.
      required:
      - amountCents
      - method
      - orderId
    ApiPaymentPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ApiPayment'
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
      required:
      - nextCursor
      - results
    ApiStatusInputRequest:
      type: object
      description: One step of quote, approved, in_progress, completed; or cancelled
        for an open order.
      properties:
        status:
          enum:
          - approved
          - in_progress
          - completed
          - cancelled
          type: string
          x-spec-enum-id: 42b79c66cf42680b
      required:
      - status
    ApiWorkspace:
      type: object
      properties:
        name:
          type: string
        lineOfWork:
          enum:
          - automotive
          - electronics
          - equipment
          type: string
          x-spec-enum-id: b828d150b5d5381f
        locale:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 40fe31e30d9375a5
        currency:
          type: string
        timeZone:
          type: string
        stages:
          type: array
          items:
            $ref: '#/components/schemas/ApiNamedRecord'
        members:
          type: array
          items:
            $ref: '#/components/schemas/ApiNamedRecord'
      required:
      - currency
      - lineOfWork
      - locale
      - members
      - name
      - stages
      - timeZone
    AppStoreNotificationRequest:
      type: object
      properties:
        signedPayload:
          type: string
          minLength: 1
          maxLength: 100000
      required:
      - signedPayload
    Appointment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        orderId:
          type: string
          format: uuid
          nullable: true
        customerId:
          type: string
          format: uuid
          nullable: true
        memberId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 20000
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        reminderMinutes:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - createdAt
      - customerId
      - end
      - id
      - memberId
      - notes
      - orderId
      - reminderMinutes
      - start
      - title
      - version
    AppointmentPatchRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        orderId:
          type: string
          format: uuid
          nullable: true
        customerId:
          type: string
          format: uuid
          nullable: true
        memberId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 20000
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        reminderMinutes:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
      required:
      - id
    Asset:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        customerId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - vehicle
          - device
          - equipment
          type: string
          x-spec-enum-id: 366eef8247e8efcf
        label:
          type: string
          maxLength: 200
        plate:
          type: string
          nullable: true
          maxLength: 20
        serial:
          type: string
          nullable: true
          maxLength: 100
        deletedAt:
          type: string
          format: date-time
          nullable: true
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - createdAt
      - customerId
      - deletedAt
      - id
      - kind
      - label
      - plate
      - serial
      - version
    AssetPatchRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        customerId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - vehicle
          - device
          - equipment
          type: string
          x-spec-enum-id: 366eef8247e8efcf
        label:
          type: string
          maxLength: 200
        plate:
          type: string
          nullable: true
          maxLength: 20
        serial:
          type: string
          nullable: true
          maxLength: 100
      required:
      - id
    Attachment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 255
        mime:
          type: string
          maxLength: 255
        size:
          type: integer
          maximum: 2147483647
          minimum: 0
        internal:
          type: boolean
        orderId:
          type: string
          format: uuid
        uploaded:
          type: boolean
        url:
          type: string
          nullable: true
          description: A path on the API server.
        thumbnailUrl:
          type: string
          nullable: true
          description: A path on the API server.
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - createdAt
      - id
      - internal
      - mime
      - name
      - orderId
      - size
      - thumbnailUrl
      - uploaded
      - url
      - version
    AttachmentPatchRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 255
        mime:
          type: string
          minLength: 1
          maxLength: 255
        size:
          type: integer
          maximum: 2147483647
          minimum: 0
        internal:
          type: boolean
      required:
      - id
    BoardCode:
      type: object
      properties:
        url:
          type: string
          description: The address to open on the TV.
        code:
          type: string
          nullable: true
          description: Null while the board is off.
        isConnected:
          type: boolean
          description: Whether a TV is polling the board.
      required:
      - code
      - isConnected
      - url
    CancelPaymentRequestMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        paymentRequestId:
          type: string
          format: uuid
        type:
          enum:
          - cancelPaymentRequest
          type: string
          x-spec-enum-id: f3d8689752fecb7a
      required:
      - createdAt
      - mutationId
      - paymentRequestId
      - type
    CatalogAssetAlias:
      type: object
      properties:
        phrase:
          type: string
          maxLength: 500
        assetLabel:
          type: string
          maxLength: 200
      required:
      - assetLabel
      - phrase
    CatalogAssetAliasRequest:
      type: object
      properties:
        phrase:
          type: string
          minLength: 1
          maxLength: 500
        assetLabel:
          type: string
          maxLength: 200
      required:
      - assetLabel
      - phrase
    CatalogItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        type:
          enum:
          - service
          - part
          type: string
          x-spec-enum-id: 7e067c989f4af2bf
        name:
          type: string
          maxLength: 500
        priceCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        unit:
          type: string
          maxLength: 20
        aliases:
          type: array
          items:
            type: string
            maxLength: 500
        assetAliases:
          type: array
          items:
            $ref: '#/components/schemas/CatalogAssetAlias'
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - aliases
      - assetAliases
      - createdAt
      - id
      - name
      - priceCents
      - type
      - unit
      - version
    CatalogItemPatchRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        type:
          enum:
          - service
          - part
          type: string
          x-spec-enum-id: 7e067c989f4af2bf
        name:
          type: string
          minLength: 1
          maxLength: 500
        priceCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        unit:
          type: string
          maxLength: 20
        aliases:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 500
        assetAliases:
          type: array
          items:
            $ref: '#/components/schemas/CatalogAssetAliasRequest'
      required:
      - id
    Certificate:
      type: object
      properties:
        holderName:
          type: string
        taxId:
          type: string
          maxLength: 14
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - holderName
      - taxId
    CertificateUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: An A1 certificate, as a .pfx or .p12 file.
        password:
          type: string
          maxLength: 200
      required:
      - file
      - password
    Changes:
      type: object
      properties:
        workspaces:
          type: array
          items:
            $ref: '#/components/schemas/Workspace'
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        customers:
          type: array
          items:
            $ref: '#/components/schemas/Customer'
        assets:
          type: array
          items:
            $ref: '#/components/schemas/Asset'
        catalogItems:
          type: array
          items:
            $ref: '#/components/schemas/CatalogItem'
        checklistTemplates:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistTemplate'
        stages:
          type: array
          items:
            $ref: '#/components/schemas/Stage'
        contracts:
          type: array
          items:
            $ref: '#/components/schemas/Contract'
        orders:
          type: array
          items:
            $ref: '#/components/schemas/Order'
        orderItems:
          type: array
          items:
            $ref: '#/components/schemas/OrderItem'
        orderEvents:
          type: array
          items:
            $ref: '#/components/schemas/OrderEvent'
        checklistEntries:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistEntry'
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        appointments:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
        paymentRequests:
          type: array
          items:
            $ref: '#/components/schemas/PaymentRequest'
        payments:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        invoices:
          type: array
          items:
            $ref: '#/components/schemas/Invoice'
      required:
      - appointments
      - assets
      - attachments
      - catalogItems
      - checklistEntries
      - checklistTemplates
      - contracts
      - customers
      - invoices
      - members
      - orderEvents
      - orderItems
      - orders
      - paymentRequests
      - payments
      - stages
      - workspaces
    ChecklistEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        item:
          type: string
          maxLength: 500
        state:
          enum:
          - ok
          - fail
          - na
          - null
          type: string
          x-spec-enum-id: 5a203f2da80732c0
          nullable: true
        note:
          type: string
          maxLength: 2000
        position:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        orderId:
          type: string
          format: uuid
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - createdAt
      - id
      - item
      - note
      - orderId
      - position
      - state
      - version
    ChecklistEntryPatchRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        item:
          type: string
          minLength: 1
          maxLength: 500
        state:
          enum:
          - ok
          - fail
          - na
          - null
          type: string
          x-spec-enum-id: 5a203f2da80732c0
          nullable: true
        note:
          type: string
          maxLength: 2000
        position:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
      required:
      - id
    ChecklistTemplate:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 200
        items:
          type: array
          items:
            type: string
            maxLength: 500
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - createdAt
      - id
      - items
      - name
      - version
    ChecklistTemplatePatchRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 200
        items:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 500
      required:
      - id
    ConfirmPaymentRequestMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        paymentRequestId:
          type: string
          format: uuid
        paymentId:
          type: string
          format: uuid
        type:
          enum:
          - confirmPaymentRequest
          type: string
          x-spec-enum-id: b60695c2db219830
      required:
      - createdAt
      - mutationId
      - paymentId
      - paymentRequestId
      - type
    Contract:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        customerId:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        recurrence:
          enum:
          - weekly
          - monthly
          - quarterly
          - semiannual
          - yearly
          - null
          type: string
          x-spec-enum-id: 23301bbdfb3a3676
          nullable: true
        valueCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        lastPeriod:
          type: string
          format: date
          nullable: true
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - createdAt
      - customerId
      - endDate
      - id
      - lastPeriod
      - recurrence
      - startDate
      - title
      - valueCents
      - version
    ContractPatchRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        customerId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        recurrence:
          enum:
          - weekly
          - monthly
          - quarterly
          - semiannual
          - yearly
          - null
          type: string
          x-spec-enum-id: 23301bbdfb3a3676
          nullable: true
        valueCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
      required:
      - id
    CreatePaymentRequestMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        paymentRequestId:
          type: string
          format: uuid
        orderId:
          type: string
          format: uuid
        amountCents:
          type: integer
          maximum: 99999999999
          minimum: 1
          format: int64
        type:
          enum:
          - createPaymentRequest
          type: string
          x-spec-enum-id: 4f98ebb8aab1ce42
      required:
      - amountCents
      - createdAt
      - mutationId
      - orderId
      - paymentRequestId
      - type
    CreatedApiKey:
      type: object
      properties:
        key:
          $ref: '#/components/schemas/ApiKey'
        secret:
          type: string
          description: Returned only once.
        mcpUrl:
          type: string
      required:
      - key
      - mcpUrl
      - secret
    Customer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 200
        phone:
          type: string
          nullable: true
          maxLength: 40
        email:
          type: string
          nullable: true
          maxLength: 254
        taxId:
          type: string
          nullable: true
          maxLength: 32
        address:
          type: string
          maxLength: 500
        notes:
          type: string
          maxLength: 20000
        deletedAt:
          type: string
          format: date-time
          nullable: true
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - address
      - createdAt
      - deletedAt
      - email
      - id
      - name
      - notes
      - phone
      - taxId
      - version
    CustomerPatchRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type: string
          nullable: true
          maxLength: 40
        email:
          type: string
          nullable: true
          maxLength: 254
        taxId:
          type: string
          nullable: true
          maxLength: 32
        address:
          type: string
          maxLength: 500
        notes:
          type: string
          maxLength: 20000
      required:
      - id
    DeleteAppointmentMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        type:
          enum:
          - deleteAppointment
          type: string
          x-spec-enum-id: cd3d5f769ab7d3e4
      required:
      - createdAt
      - id
      - mutationId
      - type
    DeleteAssetMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        type:
          enum:
          - deleteAsset
          type: string
          x-spec-enum-id: e367dcadefcc7f7d
      required:
      - createdAt
      - id
      - mutationId
      - type
    DeleteCatalogItemMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        type:
          enum:
          - deleteCatalogItem
          type: string
          x-spec-enum-id: 4a8a21dd99eccd77
      required:
      - createdAt
      - id
      - mutationId
      - type
    DeleteChecklistTemplateMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        type:
          enum:
          - deleteChecklistTemplate
          type: string
          x-spec-enum-id: e96aeb2634d9b0c6
      required:
      - createdAt
      - id
      - mutationId
      - type
    DeleteContractMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        type:
          enum:
          - deleteContract
          type: string
          x-spec-enum-id: 2ebe91c1f53ebb6a
      required:
      - createdAt
      - id
      - mutationId
      - type
    DeleteCustomerMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        type:
          enum:
          - deleteCustomer
          type: string
          x-spec-enum-id: 922c29dbeef3dad5
      required:
      - createdAt
      - id
      - mutationId
      - type
    DeleteOrderMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        orderId:
          type: string
          format: uuid
        type:
          enum:
          - deleteOrder
          type: string
          x-spec-enum-id: 151c0c1ef6872aff
      required:
      - createdAt
      - mutationId
      - orderId
      - type
    DeleteStageMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        type:
          enum:
          - deleteStage
          type: string
          x-spec-enum-id: 77105aeb01f81320
      required:
      - createdAt
      - id
      - mutationId
      - type
    EmailCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        locale:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 40fe31e30d9375a5
          default: pt-BR
      required:
      - email
    EmailCodeSent:
      type: object
      properties:
        resendAfterSeconds:
          type: integer
      required:
      - resendAfterSeconds
    EmailSignInRequest:
      type: object
      properties:
        workspace:
          allOf:
          - $ref: '#/components/schemas/NewWorkspaceRequest'
          description: The profile of the workspace that a new user gets.
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    EpochChange:
      type: object
      properties:
        kind:
          enum:
          - permissions
          - restore
          type: string
          x-spec-enum-id: 5af7a9fecd273441
        backupVersion:
          type: integer
          nullable: true
      required:
      - backupVersion
      - kind
    Error:
      type: object
      description: The body of every error response.
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties: {}
      required:
      - code
      - message
    FillAddItem:
      properties:
        op:
          enum:
          - addItem
          type: string
        catalogItemId:
          nullable: true
          type: string
        type:
          enum:
          - service
          - part
          type: string
        name:
          type: string
        qty:
          format: decimal
          pattern: ^\d+(\.\d+)?$
          type: string
        unitPriceCents:
          type: integer
        priceSource:
          enum:
          - catalog
          - user_input
          - missing
          type: string
        candidateIds:
          items:
            type: string
          type: array
        amountTexts:
          items:
            type: string
          type: array
        sourceText:
          type: string
      required:
      - op
      - catalogItemId
      - type
      - name
      - qty
      - unitPriceCents
      - priceSource
      - candidateIds
      - amountTexts
      - sourceText
      title: AddItem
      type: object
    FillAppendNote:
      properties:
        op:
          enum:
          - appendNote
          type: string
        text:
          type: string
        visibility:
          enum:
          - customer
          - internal
          type: string
        sourceText:
          type: string
      required:
      - op
      - text
      - visibility
      - sourceText
      title: AppendNote
      type: object
    FillAsset:
      properties:
        id:
          maxLength: 500
          type: string
        label:
          maxLength: 500
          nullable: true
          type: string
        plate:
          maxLength: 500
          nullable: true
          type: string
        serial:
          maxLength: 500
          nullable: true
          type: string
      required:
      - id
      title: Asset
      type: object
    FillAssetAlias:
      properties:
        phrase:
          maxLength: 500
          type: string
        assetLabel:
          maxLength: 500
          type: string
      required:
      - phrase
      - assetLabel
      title: AssetAlias
      type: object
    FillCatalogItem:
      properties:
        id:
          maxLength: 500
          type: string
        type:
          enum:
          - service
          - part
          type: string
        name:
          maxLength: 500
          type: string
        priceCents:
          maximum: 99999999999
          minimum: 0
          nullable: true
          type: integer
        unit:
          maxLength: 500
          nullable: true
          type: string
        aliases:
          items:
            maxLength: 500
            type: string
          nullable: true
          type: array
        assetAliases:
          items:
            $ref: '#/components/schemas/FillAssetAlias'
          nullable: true
          type: array
      required:
      - id
      - name
      title: CatalogItem
      type: object
    FillContextRequest:
      description: A guest sends all records. A member sends only unsynced ones, which
        override by id.
      properties:
        locale:
          enum:
          - pt-BR
          - en
          type: string
        lineOfWork:
          enum:
          - automotive
          - electronics
          - equipment
          type: string
        draft:
          $ref: '#/components/schemas/FillDraft'
        catalog:
          items:
            $ref: '#/components/schemas/FillCatalogItem'
          type: array
        customers:
          items:
            $ref: '#/components/schemas/FillCustomer'
          type: array
      required:
      - locale
      title: Context
      type: object
    FillCustomer:
      properties:
        id:
          maxLength: 500
          type: string
        name:
          maxLength: 500
          type: string
        phone:
          maxLength: 500
          nullable: true
          type: string
        assets:
          items:
            $ref: '#/components/schemas/FillAsset'
          nullable: true
          type: array
      required:
      - id
      - name
      title: Customer
      type: object
    FillDraft:
      properties:
        customerId:
          maxLength: 500
          nullable: true
          type: string
        assetId:
          maxLength: 500
          nullable: true
          type: string
        assetLabel:
          maxLength: 500
          nullable: true
          type: string
        discountCents:
          maximum: 99999999999
          minimum: 0
          type: integer
        items:
          items:
            $ref: '#/components/schemas/FillDraftItem'
          maxItems: 1000
          type: array
      title: Draft
      type: object
    FillDraftItem:
      properties:
        id:
          maxLength: 500
          type: string
        catalogItemId:
          maxLength: 500
          nullable: true
          type: string
        name:
          maxLength: 500
          type: string
        qty:
          format: decimal
          pattern: ^\d+(\.\d+)?$
          type: string
        unitPriceCents:
          maximum: 99999999999
          minimum: 0
          type: integer
      required:
      - id
      - name
      title: DraftItem
      type: object
    FillRemoveItem:
      properties:
        op:
          enum:
          - removeItem
          type: string
        itemId:
          type: string
        sourceText:
          type: string
      required:
      - op
      - itemId
      - sourceText
      title: RemoveItem
      type: object
    FillRequest:
      type: object
      description: Exactly one of `audio`, `image` and `text`.
      properties:
        audio:
          type: string
          format: binary
        image:
          type: string
          format: binary
        text:
          type: string
          maxLength: 5000
        context:
          $ref: '#/components/schemas/FillContextRequest'
      required:
      - context
    FillResponse:
      description: The operations to apply to the draft, in order. Only the outcome
        `parsed` has any.
      properties:
        outcome:
          enum:
          - parsed
          - item_not_found
          - unrecognized_input
          type: string
        transcript:
          type: string
        operations:
          items:
            discriminator:
              mapping:
                addItem: '#/components/schemas/FillAddItem'
                appendNote: '#/components/schemas/FillAppendNote'
                removeItem: '#/components/schemas/FillRemoveItem'
                setAsset: '#/components/schemas/FillSetAsset'
                setCustomer: '#/components/schemas/FillSetCustomer'
                setDiscount: '#/components/schemas/FillSetDiscount'
                updateItem: '#/components/schemas/FillUpdateItem'
              propertyName: op
            oneOf:
            - $ref: '#/components/schemas/FillSetCustomer'
            - $ref: '#/components/schemas/FillSetAsset'
            - $ref: '#/components/schemas/FillAddItem'
            - $ref: '#/components/schemas/FillUpdateItem'
            - $ref: '#/components/schemas/FillRemoveItem'
            - $ref: '#/components/schemas/FillSetDiscount'
            - $ref: '#/components/schemas/FillAppendNote'
          type: array
      required:
      - outcome
      - transcript
      - operations
      title: Response
      type: object
    FillSetAsset:
      properties:
        op:
          enum:
          - setAsset
          type: string
        assetId:
          nullable: true
          type: string
        label:
          nullable: true
          type: string
        plate:
          nullable: true
          type: string
        serial:
          nullable: true
          type: string
        candidateIds:
          items:
            type: string
          type: array
        sourceText:
          type: string
      required:
      - op
      - assetId
      - label
      - plate
      - serial
      - candidateIds
      - sourceText
      title: SetAsset
      type: object
    FillSetCustomer:
      properties:
        op:
          enum:
          - setCustomer
          type: string
        customerId:
          nullable: true
          type: string
        name:
          type: string
        phone:
          nullable: true
          type: string
        candidateIds:
          items:
            type: string
          type: array
        isPartialMatch:
          type: boolean
        sourceText:
          type: string
      required:
      - op
      - customerId
      - name
      - phone
      - candidateIds
      - isPartialMatch
      - sourceText
      title: SetCustomer
      type: object
    FillSetDiscount:
      properties:
        op:
          enum:
          - setDiscount
          type: string
        discountCents:
          type: integer
        sourceText:
          type: string
      required:
      - op
      - discountCents
      - sourceText
      title: SetDiscount
      type: object
    FillUpdateItem:
      properties:
        op:
          enum:
          - updateItem
          type: string
        itemId:
          type: string
        qty:
          format: decimal
          nullable: true
          pattern: ^\d+(\.\d+)?$
          type: string
        unitPriceCents:
          nullable: true
          type: integer
        amountTexts:
          items:
            type: string
          type: array
        sourceText:
          type: string
      required:
      - op
      - itemId
      - qty
      - unitPriceCents
      - amountTexts
      - sourceText
      title: UpdateItem
      type: object
    FinanceAnswer:
      type: object
      properties:
        query:
          $ref: '#/components/schemas/FinanceQuery'
        amountCents:
          type: integer
        orderCount:
          type: integer
        rows:
          type: array
          items:
            $ref: '#/components/schemas/FinanceAnswerRow'
        hasMoreRows:
          type: boolean
        orders:
          type: array
          items:
            $ref: '#/components/schemas/FinanceAnswerOrder'
          description: At most 100 of `orderCount`.
      required:
      - amountCents
      - hasMoreRows
      - orderCount
      - orders
      - query
      - rows
    FinanceAnswerOrder:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        customerName:
          type: string
          nullable: true
        amountCents:
          type: integer
        time:
          type: string
          format: date-time
      required:
      - amountCents
      - customerName
      - id
      - number
      - time
    FinanceAnswerRow:
      type: object
      properties:
        key:
          type: string
          nullable: true
          description: A person's id, a method, an item, or a period's first day.
        name:
          type: string
          nullable: true
        amountCents:
          type: integer
        orderCount:
          type: integer
        quantity:
          type: string
          format: decimal
          nullable: true
        since:
          type: string
          format: date-time
          nullable: true
      required:
      - amountCents
      - key
      - name
      - orderCount
      - quantity
      - since
    FinancePerson:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        role:
          enum:
          - customer
          - technician
          type: string
          x-spec-enum-id: 684fdc003637e774
        phone:
          type: string
          nullable: true
      required:
      - id
      - name
      - phone
      - role
    FinanceQuery:
      type: object
      description: The question as it was understood.
      properties:
        metric:
          enum:
          - debts
          - received
          - sales
          - top_items
          - average_ticket
          - open_quotes
          type: string
          x-spec-enum-id: de6d6da73d5d2f6d
        period:
          $ref: '#/components/schemas/Period'
        person:
          allOf:
          - $ref: '#/components/schemas/FinancePerson'
          nullable: true
        methods:
          type: array
          items:
            enum:
            - cash
            - card
            - transfer
            - pix
            - link
            type: string
            x-spec-enum-id: e25f212c2111fe8c
        itemType:
          enum:
          - service
          - part
          - null
          type: string
          x-spec-enum-id: 0e6e3c331d9bd32b
          nullable: true
        grouping:
          enum:
          - customer
          - technician
          - method
          - month
          - week
          - day
          - item
          - null
          type: string
          x-spec-enum-id: 1b127b38452b43b5
          nullable: true
        ordering:
          enum:
          - amount
          - quantity
          - oldest
          - newest
          type: string
          x-spec-enum-id: 4415a7807ba7f420
      required:
      - grouping
      - itemType
      - methods
      - metric
      - ordering
      - period
      - person
    FinanceQueryResult:
      type: object
      properties:
        outcome:
          enum:
          - answered
          - ambiguous_name
          - unrecognized
          type: string
          x-spec-enum-id: bd30ec40581b3c99
        question:
          type: string
          description: The text, or the transcript of the audio.
        answer:
          allOf:
          - $ref: '#/components/schemas/FinanceAnswer'
          nullable: true
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/FinancePerson'
        unknownWords:
          type: array
          items:
            type: string
      required:
      - answer
      - candidates
      - outcome
      - question
      - unknownWords
    FinanceQuestionRequest:
      type: object
      description: Exactly one of `text` and `audio`.
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 300
        audio:
          type: string
          format: binary
        locale:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 55ff5da32e41a2a0
        personId:
          type: string
          minLength: 1
          description: One of the `candidates` of an earlier result.
          maxLength: 36
      required:
      - locale
    FinancialReportRequest:
      type: object
      properties:
        locale:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 55ff5da32e41a2a0
        period:
          $ref: '#/components/schemas/PeriodRequest'
      required:
      - locale
      - period
    GuestToken:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    ImportChange:
      type: object
      properties:
        row:
          type: integer
        outcome:
          enum:
          - created
          - updated
          type: string
          x-spec-enum-id: 8ba0c1533a20d4b5
        name:
          type: string
        phone:
          type: string
          nullable: true
        assetLabel:
          type: string
        plate:
          type: string
          nullable: true
        itemType:
          enum:
          - service
          - part
          - null
          type: string
          x-spec-enum-id: 0e6e3c331d9bd32b
          nullable: true
        priceCents:
          type: integer
          nullable: true
        previousPriceCents:
          type: integer
          nullable: true
      required:
      - assetLabel
      - itemType
      - name
      - outcome
      - phone
      - plate
      - previousPriceCents
      - priceCents
      - row
    ImportColumn:
      type: object
      properties:
        title:
          type: string
        field:
          enum:
          - name
          - surname
          - phone
          - email
          - tax_id
          - address
          - notes
          - asset
          - plate
          - serial
          - type
          - price
          - unit
          - null
          type: string
          x-spec-enum-id: 9dc67dbf19aab113
          nullable: true
          description: Null when ignored.
      required:
      - field
      - title
    ImportReport:
      type: object
      description: The four counts are of rows, and add up to the file's data rows.
      properties:
        sheetName:
          type: string
          nullable: true
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        createdCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
        errorCount:
          type: integer
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ImportChange'
          description: The first 20.
        rowErrors:
          type: array
          items:
            $ref: '#/components/schemas/ImportRowError'
          description: The first 200.
      required:
      - changes
      - columns
      - createdCount
      - errorCount
      - rowErrors
      - sheetName
      - unchangedCount
      - updatedCount
    ImportRowError:
      type: object
      properties:
        row:
          type: integer
        code:
          enum:
          - missing_name
          - too_long
          - extra_cells
          - formula_error
          - scientific_notation
          - invalid_phone
          - invalid_email
          - invalid_tax_id
          - invalid_price
          - ambiguous_price
          - invalid_type
          - conflicting_item
          - conflicting_owner
          type: string
          x-spec-enum-id: 85c3776c797c6039
        value:
          type: string
      required:
      - code
      - row
      - value
    ImportUploadRequest:
      type: object
      properties:
        kind:
          enum:
          - customers
          - catalog
          type: string
          x-spec-enum-id: 2a8db59a2fced738
        file:
          type: string
          format: binary
        dryRun:
          type: boolean
          default: false
          description: Report without saving.
      required:
      - file
      - kind
    InvitationRequest:
      type: object
      properties:
        permissions:
          type: array
          items:
            enum:
            - finance
            - price_edits
            - deleting
            type: string
            x-spec-enum-id: 8c3efd683a177f22
          maxItems: 3
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        name:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - email
      - name
    Invoice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        orderId:
          type: string
          format: uuid
        status:
          enum:
          - draft
          - sent
          - issued
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: 815f118c260ed409
        number:
          type: string
          nullable: true
          maxLength: 20
        pdfUrl:
          type: string
          nullable: true
          maxLength: 500
        errorMsg:
          type: string
        amountCents:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        environment:
          enum:
          - test
          - production
          type: string
          x-spec-enum-id: db47fa3241a6652e
        issuedAt:
          type: string
          format: date-time
          nullable: true
        isCancelling:
          type: boolean
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - amountCents
      - createdAt
      - environment
      - errorMsg
      - id
      - isCancelling
      - issuedAt
      - number
      - orderId
      - pdfUrl
      - status
      - version
    InvoiceAddress:
      type: object
      properties:
        municipality:
          allOf:
          - $ref: '#/components/schemas/Municipality'
          readOnly: true
        postalCode:
          type: string
          pattern: ^[0-9]{8}$
        street:
          type: string
          maxLength: 255
        number:
          type: string
          maxLength: 60
        district:
          type: string
          maxLength: 60
      required:
      - district
      - municipality
      - number
      - postalCode
      - street
    InvoiceAddressRequest:
      type: object
      properties:
        municipalityCode:
          type: string
          writeOnly: true
          minLength: 1
        postalCode:
          type: string
          minLength: 1
          pattern: ^[0-9]{8}$
        street:
          type: string
          minLength: 1
          maxLength: 255
        number:
          type: string
          minLength: 1
          maxLength: 60
        district:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - district
      - municipalityCode
      - number
      - postalCode
      - street
    InvoiceCancellationRequest:
      type: object
      properties:
        reason:
          enum:
          - issuing_error
          - service_not_provided
          - other
          type: string
          x-spec-enum-id: 95e21b8416b2d8b4
        explanation:
          type: string
          minLength: 15
          maxLength: 255
      required:
      - explanation
      - reason
    InvoiceLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        totalCents:
          type: integer
      required:
      - id
      - name
      - totalCents
    InvoicePreview:
      type: object
      properties:
        environment:
          enum:
          - test
          - production
          type: string
          x-spec-enum-id: db47fa3241a6652e
        lines:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceLine'
        discountCents:
          type: integer
        amountCents:
          type: integer
        recipient:
          allOf:
          - $ref: '#/components/schemas/InvoiceRecipient'
          nullable: true
        requiresSiteAddress:
          type: boolean
        lastSiteAddress:
          allOf:
          - $ref: '#/components/schemas/InvoiceAddress'
          nullable: true
      required:
      - amountCents
      - discountCents
      - environment
      - lastSiteAddress
      - lines
      - recipient
      - requiresSiteAddress
    InvoiceRecipient:
      type: object
      properties:
        name:
          type: string
        taxId:
          type: string
      required:
      - name
      - taxId
    InvoiceSetup:
      type: object
      properties:
        certificate:
          allOf:
          - $ref: '#/components/schemas/Certificate'
          nullable: true
        issuer:
          allOf:
          - $ref: '#/components/schemas/Issuer'
          nullable: true
      required:
      - certificate
      - issuer
    Issuer:
      type: object
      properties:
        taxId:
          type: string
          maxLength: 32
        municipality:
          allOf:
          - $ref: '#/components/schemas/Municipality'
          readOnly: true
        municipalRegistration:
          oneOf:
          - type: string
            pattern: ^[0-9A-Za-z./-]+$
            maxLength: 15
          - type: string
            maxLength: 0
        taxRegime:
          enum:
          - mei
          - simples
          type: string
          x-spec-enum-id: 63ea6df82eeb59ee
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,2}(?:\.\d{0,2})?$
          nullable: true
        serviceCode:
          type: string
          pattern: ^[0-9]{6}$
          maxLength: 6
        municipalServiceCode:
          oneOf:
          - type: string
            pattern: ^[0-9]{3}$
            maxLength: 3
          - type: string
            maxLength: 0
        nbsCode:
          oneOf:
          - type: string
            pattern: ^[0-9]{9}$
            maxLength: 9
          - type: string
            maxLength: 0
        environment:
          enum:
          - test
          - production
          type: string
          x-spec-enum-id: db47fa3241a6652e
      required:
      - environment
      - municipalRegistration
      - municipalServiceCode
      - municipality
      - nbsCode
      - serviceCode
      - taxId
      - taxRate
      - taxRegime
    IssuerRequest:
      type: object
      properties:
        taxId:
          type: string
          minLength: 1
          maxLength: 32
        municipalityCode:
          type: string
          writeOnly: true
          minLength: 1
        municipalRegistration:
          oneOf:
          - type: string
            pattern: ^[0-9A-Za-z./-]+$
            maxLength: 15
          - type: string
            maxLength: 0
        taxRegime:
          enum:
          - mei
          - simples
          type: string
          x-spec-enum-id: 63ea6df82eeb59ee
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,2}(?:\.\d{0,2})?$
          nullable: true
        serviceCode:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
          maxLength: 6
        municipalServiceCode:
          oneOf:
          - type: string
            pattern: ^[0-9]{3}$
            maxLength: 3
          - type: string
            maxLength: 0
        nbsCode:
          oneOf:
          - type: string
            pattern: ^[0-9]{9}$
            maxLength: 9
          - type: string
            maxLength: 0
        environment:
          enum:
          - test
          - production
          type: string
          x-spec-enum-id: db47fa3241a6652e
      required:
      - environment
      - municipalRegistration
      - municipalServiceCode
      - municipalityCode
      - nbsCode
      - serviceCode
      - taxId
      - taxRate
      - taxRegime
    MarkOrderSentMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        orderId:
          type: string
          format: uuid
        type:
          enum:
          - markOrderSent
          type: string
          x-spec-enum-id: 402864725f996a8a
      required:
      - createdAt
      - mutationId
      - orderId
      - type
    Media:
      type: object
      properties:
        url:
          type: string
          description: A path on the API server.
        thumbnailUrl:
          type: string
          nullable: true
      required:
      - thumbnailUrl
      - url
    MediaUploadRequest:
      type: object
      properties:
        attachmentId:
          type: string
          format: uuid
          description: The id of a saved attachment, or a new id for a logo.
        file:
          type: string
          format: binary
        purpose:
          enum:
          - attachment
          - logo
          type: string
          x-spec-enum-id: 562d57343d2045d6
      required:
      - attachmentId
      - file
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        userId:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
          maxLength: 200
        email:
          type: string
        role:
          enum:
          - owner
          - tech
          type: string
          x-spec-enum-id: 8e6d502804591118
        permissions:
          type: array
          items:
            enum:
            - finance
            - price_edits
            - deleting
            type: string
            x-spec-enum-id: 8c3efd683a177f22
        active:
          type: boolean
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - active
      - createdAt
      - email
      - id
      - name
      - permissions
      - role
      - userId
      - version
    Membership:
      type: object
      properties:
        memberId:
          type: string
          format: uuid
        role:
          enum:
          - owner
          - tech
          type: string
          x-spec-enum-id: 8e6d502804591118
        workspaceId:
          type: string
          format: uuid
        workspaceName:
          type: string
        lineOfWork:
          enum:
          - automotive
          - electronics
          - equipment
          type: string
          x-spec-enum-id: b828d150b5d5381f
        ownerName:
          type: string
        hasData:
          type: boolean
      required:
      - hasData
      - lineOfWork
      - memberId
      - ownerName
      - role
      - workspaceId
      - workspaceName
    Municipality:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
        state:
          type: string
      required:
      - code
      - name
      - state
    MunicipalityRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
        name:
          type: string
          minLength: 1
        state:
          type: string
          minLength: 1
      required:
      - code
      - name
      - state
    MutationRequest:
      oneOf:
      - $ref: '#/components/schemas/SaveOrderMutationRequest'
      - $ref: '#/components/schemas/TransitionOrderMutationRequest'
      - $ref: '#/components/schemas/MarkOrderSentMutationRequest'
      - $ref: '#/components/schemas/SignOrderMutationRequest'
      - $ref: '#/components/schemas/ReplaceLinkTokenMutationRequest'
      - $ref: '#/components/schemas/DeleteOrderMutationRequest'
      - $ref: '#/components/schemas/RecordPaymentMutationRequest'
      - $ref: '#/components/schemas/VoidPaymentMutationRequest'
      - $ref: '#/components/schemas/CreatePaymentRequestMutationRequest'
      - $ref: '#/components/schemas/ConfirmPaymentRequestMutationRequest'
      - $ref: '#/components/schemas/CancelPaymentRequestMutationRequest'
      - $ref: '#/components/schemas/UpdateWorkspaceMutationRequest'
      - $ref: '#/components/schemas/RemoveLogoMutationRequest'
      - $ref: '#/components/schemas/ResendRecordsMutationRequest'
      - $ref: '#/components/schemas/SaveCustomerMutationRequest'
      - $ref: '#/components/schemas/DeleteCustomerMutationRequest'
      - $ref: '#/components/schemas/SaveAssetMutationRequest'
      - $ref: '#/components/schemas/DeleteAssetMutationRequest'
      - $ref: '#/components/schemas/SaveCatalogItemMutationRequest'
      - $ref: '#/components/schemas/DeleteCatalogItemMutationRequest'
      - $ref: '#/components/schemas/SaveChecklistTemplateMutationRequest'
      - $ref: '#/components/schemas/DeleteChecklistTemplateMutationRequest'
      - $ref: '#/components/schemas/SaveAppointmentMutationRequest'
      - $ref: '#/components/schemas/DeleteAppointmentMutationRequest'
      - $ref: '#/components/schemas/SaveStageMutationRequest'
      - $ref: '#/components/schemas/DeleteStageMutationRequest'
      - $ref: '#/components/schemas/SaveContractMutationRequest'
      - $ref: '#/components/schemas/DeleteContractMutationRequest'
      discriminator:
        propertyName: type
        mapping:
          saveOrder: '#/components/schemas/SaveOrderMutationRequest'
          transitionOrder: '#/components/schemas/TransitionOrderMutationRequest'
          markOrderSent: '#/components/schemas/MarkOrderSentMutationRequest'
          signOrder: '#/components/schemas/SignOrderMutationRequest'
          replaceLinkToken: '#/components/schemas/ReplaceLinkTokenMutationRequest'
          deleteOrder: '#/components/schemas/DeleteOrderMutationRequest'
          recordPayment: '#/components/schemas/RecordPaymentMutationRequest'
          voidPayment: '#/components/schemas/VoidPaymentMutationRequest'
          createPaymentRequest: '#/components/schemas/CreatePaymentRequestMutationRequest'
          confirmPaymentRequest: '#/components/schemas/ConfirmPaymentRequestMutationRequest'
          cancelPaymentRequest: '#/components/schemas/CancelPaymentRequestMutationRequest'
          updateWorkspace: '#/components/schemas/UpdateWorkspaceMutationRequest'
          removeLogo: '#/components/schemas/RemoveLogoMutationRequest'
          resendRecords: '#/components/schemas/ResendRecordsMutationRequest'
          saveCustomer: '#/components/schemas/SaveCustomerMutationRequest'
          deleteCustomer: '#/components/schemas/DeleteCustomerMutationRequest'
          saveAsset: '#/components/schemas/SaveAssetMutationRequest'
          deleteAsset: '#/components/schemas/DeleteAssetMutationRequest'
          saveCatalogItem: '#/components/schemas/SaveCatalogItemMutationRequest'
          deleteCatalogItem: '#/components/schemas/DeleteCatalogItemMutationRequest'
          saveChecklistTemplate: '#/components/schemas/SaveChecklistTemplateMutationRequest'
          deleteChecklistTemplate: '#/components/schemas/DeleteChecklistTemplateMutationRequest'
          saveAppointment: '#/components/schemas/SaveAppointmentMutationRequest'
          deleteAppointment: '#/components/schemas/DeleteAppointmentMutationRequest'
          saveStage: '#/components/schemas/SaveStageMutationRequest'
          deleteStage: '#/components/schemas/DeleteStageMutationRequest'
          saveContract: '#/components/schemas/SaveContractMutationRequest'
          deleteContract: '#/components/schemas/DeleteContractMutationRequest'
    MutationResult:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        status:
          enum:
          - applied
          - rejected
          - retry
          type: string
          x-spec-enum-id: 54a657936eba7a81
        error:
          allOf:
          - $ref: '#/components/schemas/Error'
          nullable: true
      required:
      - error
      - mutationId
      - status
    NewApiKeyRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 60
        access:
          enum:
          - read_only
          - read_write
          type: string
          x-spec-enum-id: 3d88b3ea32f17474
      required:
      - access
      - label
    NewInvoiceRequest:
      type: object
      properties:
        amountCents:
          type: integer
          maximum: 99999999999
          minimum: 1
          format: int64
          description: The preview's amount, as the user confirmed it.
        siteAddress:
          allOf:
          - $ref: '#/components/schemas/InvoiceAddressRequest'
          nullable: true
      required:
      - amountCents
    NewWorkspaceRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        lineOfWork:
          enum:
          - automotive
          - electronics
          - equipment
          type: string
          x-spec-enum-id: b828d150b5d5381f
        locale:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 40fe31e30d9375a5
        currency:
          type: string
          minLength: 1
          maxLength: 3
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
    OAuthAttempt:
      type: object
      properties:
        state:
          type: string
        nonce:
          type: string
        authorizationUrl:
          type: string
          description: Empty when native.
      required:
      - authorizationUrl
      - nonce
      - state
    OAuthSignInRequest:
      type: object
      properties:
        workspace:
          allOf:
          - $ref: '#/components/schemas/NewWorkspaceRequest'
          description: The profile of the workspace that a new user gets.
        state:
          type: string
          minLength: 1
          maxLength: 4096
        code:
          type: string
          minLength: 1
          maxLength: 4096
        codeVerifier:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9._~-]{43,128}$
        name:
          type: string
          description: The name from native Apple sign-in.
      required:
      - code
      - codeVerifier
      - state
    OAuthStartRequest:
      type: object
      properties:
        provider:
          enum:
          - apple
          - google
          type: string
          x-spec-enum-id: 760ca6bbaa2d822d
        codeChallenge:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{43}$
        returnUrl:
          type: string
          minLength: 1
          description: Omitted for native Apple sign-in.
          maxLength: 200
      required:
      - codeChallenge
      - provider
    Order:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        customerId:
          type: string
          format: uuid
          nullable: true
        assetId:
          type: string
          format: uuid
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        stageId:
          type: string
          format: uuid
          nullable: true
        discountCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        customerNotes:
          type: string
          maxLength: 20000
        internalNotes:
          type: string
          maxLength: 20000
        number:
          type: integer
          maximum: 999999999
          minimum: 1
        status:
          enum:
          - quote
          - approved
          - in_progress
          - completed
          - cancelled
          type: string
          x-spec-enum-id: 00772ad7f2b78168
        revision:
          type: integer
          maximum: 2147483647
          minimum: 0
        sentAt:
          type: string
          format: date-time
          nullable: true
        approvedAt:
          type: string
          format: date-time
          nullable: true
        startedAt:
          type: string
          format: date-time
          nullable: true
        completedAt:
          type: string
          format: date-time
          nullable: true
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        signaturePath:
          oneOf:
          - type: string
            pattern: ^[MmLlHhVvCcSsQqTtAaZz0-9eE ,.+-]+$
            maxLength: 100000
          - type: string
            maxLength: 0
        signerName:
          type: string
          maxLength: 200
        signedAt:
          type: string
          format: date-time
          nullable: true
        totalCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        paidCents:
          type: integer
          nullable: true
          description: Null for a member without the finance permission.
        linkToken:
          type: string
          pattern: ^[A-Za-z0-9_-]{32,}$
          maxLength: 64
        linkUrl:
          type: string
        countedMonth:
          type: string
          maxLength: 7
        rejectedAt:
          type: string
          format: date-time
          nullable: true
        rejectionComment:
          type: string
          maxLength: 2000
        rating:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        ratingComment:
          type: string
          maxLength: 2000
        contractId:
          type: string
          format: uuid
          nullable: true
        contractPeriod:
          type: string
          format: date
          nullable: true
        updatedAt:
          type: string
          format: date-time
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - approvedAt
      - assetId
      - assigneeId
      - cancelledAt
      - completedAt
      - contractId
      - contractPeriod
      - countedMonth
      - createdAt
      - customerId
      - customerNotes
      - discountCents
      - id
      - internalNotes
      - linkToken
      - linkUrl
      - number
      - paidCents
      - rating
      - ratingComment
      - rejectedAt
      - rejectionComment
      - revision
      - sentAt
      - signaturePath
      - signedAt
      - signerName
      - stageId
      - startedAt
      - status
      - totalCents
      - updatedAt
      - version
    OrderEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        type:
          enum:
          - created
          - sent
          - approved
          - rejected
          - started
          - completed
          - cancelled
          - reset_to_quote
          - rated
          - signed
          - link_replaced
          - payment_recorded
          - payment_voided
          - payment_requested
          - payment_reported
          type: string
          x-spec-enum-id: 81a10d82735c7657
        amountCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
          nullable: true
        comment:
          type: string
          maxLength: 2000
        orderId:
          type: string
          format: uuid
        position:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        mutationId:
          type: string
          format: uuid
          nullable: true
        actorType:
          enum:
          - member
          - api_key
          - customer
          - system
          type: string
          x-spec-enum-id: 2f89b47811032e9f
        actorMemberId:
          type: string
          format: uuid
          nullable: true
        rating:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - actorMemberId
      - actorType
      - amountCents
      - comment
      - createdAt
      - id
      - mutationId
      - orderId
      - position
      - rating
      - type
      - version
    OrderEventPatchRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        type:
          enum:
          - created
          - sent
          - approved
          - rejected
          - started
          - completed
          - cancelled
          - reset_to_quote
          - rated
          - signed
          - link_replaced
          - payment_recorded
          - payment_voided
          - payment_requested
          - payment_reported
          type: string
          x-spec-enum-id: 81a10d82735c7657
        amountCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
          nullable: true
        comment:
          type: string
          maxLength: 2000
      required:
      - id
    OrderHistoryRequest:
      type: object
      description: What happened to a guest's order before its upload. Read only when
        the order is new.
      properties:
        number:
          type: integer
          maximum: 999999999
          minimum: 1
        status:
          enum:
          - quote
          - approved
          - in_progress
          - completed
          - cancelled
          type: string
          x-spec-enum-id: 00772ad7f2b78168
        revision:
          type: integer
          maximum: 2147483647
          minimum: 0
        sentAt:
          type: string
          format: date-time
          nullable: true
        approvedAt:
          type: string
          format: date-time
          nullable: true
        startedAt:
          type: string
          format: date-time
          nullable: true
        completedAt:
          type: string
          format: date-time
          nullable: true
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        signaturePath:
          oneOf:
          - type: string
            pattern: ^[MmLlHhVvCcSsQqTtAaZz0-9eE ,.+-]+$
            maxLength: 100000
          - type: string
            maxLength: 0
        signerName:
          type: string
          maxLength: 200
        signedAt:
          type: string
          format: date-time
          nullable: true
        events:
          type: array
          items:
            $ref: '#/components/schemas/OrderEventPatchRequest'
        payments:
          type: array
          items:
            $ref: '#/components/schemas/PaymentPatchRequest'
    OrderItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        catalogItemId:
          type: string
          format: uuid
          nullable: true
        type:
          enum:
          - service
          - part
          type: string
          x-spec-enum-id: 7e067c989f4af2bf
        name:
          type: string
          maxLength: 500
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,3})?$
        unit:
          type: string
          maxLength: 20
        unitPriceCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        priceMissing:
          type: boolean
        aiFilled:
          type: boolean
        position:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        orderId:
          type: string
          format: uuid
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - aiFilled
      - catalogItemId
      - createdAt
      - id
      - name
      - orderId
      - position
      - priceMissing
      - qty
      - type
      - unit
      - unitPriceCents
      - version
    OrderItemPatchRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        catalogItemId:
          type: string
          format: uuid
          nullable: true
        type:
          enum:
          - service
          - part
          type: string
          x-spec-enum-id: 7e067c989f4af2bf
        name:
          type: string
          minLength: 1
          maxLength: 500
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,3})?$
        unit:
          type: string
          maxLength: 20
        unitPriceCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        priceMissing:
          type: boolean
        aiFilled:
          type: boolean
        position:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
      required:
      - id
    OrderPatchRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        customerId:
          type: string
          format: uuid
          nullable: true
        assetId:
          type: string
          format: uuid
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        stageId:
          type: string
          format: uuid
          nullable: true
        discountCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        customerNotes:
          type: string
          maxLength: 20000
        internalNotes:
          type: string
          maxLength: 20000
      required:
      - id
    OrderReportRequest:
      type: object
      properties:
        locale:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 55ff5da32e41a2a0
        orderIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
          minItems: 1
      required:
      - locale
      - orderIds
    PatchedApiAppointmentInputRequest:
      type: object
      properties:
        orderId:
          type: string
          format: uuid
          nullable: true
        customerId:
          type: string
          format: uuid
          nullable: true
        memberId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 20000
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        reminderMinutes:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
    PatchedApiAssetInputRequest:
      type: object
      properties:
        customerId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - vehicle
          - device
          - equipment
          type: string
          x-spec-enum-id: 366eef8247e8efcf
          description: Defaults to that of the line of work.
        label:
          type: string
          maxLength: 200
        plate:
          type: string
          nullable: true
          maxLength: 20
        serial:
          type: string
          nullable: true
          maxLength: 100
    PatchedApiCatalogItemInputRequest:
      type: object
      properties:
        type:
          enum:
          - service
          - part
          type: string
          x-spec-enum-id: 7e067c989f4af2bf
        name:
          type: string
          minLength: 1
          maxLength: 500
        priceCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        unit:
          type: string
          maxLength: 20
    PatchedApiCustomerInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type: string
          nullable: true
          maxLength: 40
        email:
          type: string
          nullable: true
          maxLength: 254
        taxId:
          type: string
          nullable: true
          maxLength: 32
        address:
          type: string
          maxLength: 500
        notes:
          type: string
          maxLength: 20000
    PatchedApiOrderInputRequest:
      type: object
      properties:
        customerId:
          type: string
          format: uuid
          nullable: true
        assetId:
          type: string
          format: uuid
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        stageId:
          type: string
          format: uuid
          nullable: true
        discountCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        customerNotes:
          type: string
          maxLength: 20000
        internalNotes:
          type: string
          maxLength: 20000
        items:
          type: array
          items:
            $ref: '#/components/schemas/ApiOrderItemInputRequest'
          description: The lines to add or change. The order's other lines are kept.
          maxItems: 500
        removedItemIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        baseStatus:
          enum:
          - quote
          - approved
          - in_progress
          - completed
          - cancelled
          type: string
          x-spec-enum-id: 00772ad7f2b78168
          description: After approval, a change of lines or discount resets the order
            to `quote`. Send the order's current status to confirm that.
    PatchedMemberAccessRequest:
      type: object
      properties:
        permissions:
          type: array
          items:
            enum:
            - finance
            - price_edits
            - deleting
            type: string
            x-spec-enum-id: 8c3efd683a177f22
          maxItems: 3
        active:
          type: boolean
    Payment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        amountCents:
          type: integer
          maximum: 99999999999
          minimum: 1
          format: int64
        method:
          enum:
          - cash
          - card
          - transfer
          - pix
          - link
          type: string
          x-spec-enum-id: 372f8b29089f21b1
        paidAt:
          type: string
          format: date-time
        voidedAt:
          type: string
          format: date-time
          nullable: true
        orderId:
          type: string
          format: uuid
        receivedById:
          type: string
          format: uuid
          nullable: true
        paymentRequestId:
          type: string
          format: uuid
          nullable: true
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - amountCents
      - createdAt
      - id
      - method
      - orderId
      - paidAt
      - paymentRequestId
      - receivedById
      - version
      - voidedAt
    PaymentPatchRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        amountCents:
          type: integer
          maximum: 99999999999
          minimum: 1
          format: int64
        method:
          enum:
          - cash
          - card
          - transfer
          - pix
          - link
          type: string
          x-spec-enum-id: 372f8b29089f21b1
        paidAt:
          type: string
          format: date-time
        voidedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - id
    PaymentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        orderId:
          type: string
          format: uuid
        amountCents:
          type: integer
          maximum: 99999999999
          minimum: 1
          format: int64
        providerRef:
          type: string
          maxLength: 25
        status:
          enum:
          - pending
          - paid
          - expired
          type: string
          x-spec-enum-id: ef43f6619223c79b
        reportedPaidAt:
          type: string
          format: date-time
          nullable: true
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - amountCents
      - createdAt
      - id
      - orderId
      - providerRef
      - reportedPaidAt
      - status
      - version
    Period:
      type: object
      description: Days in the workspace's time zone. Both ends are included; null
        leaves one open.
      properties:
        start:
          type: string
          format: date
          nullable: true
        end:
          type: string
          format: date
          nullable: true
      required:
      - end
      - start
    PeriodRequest:
      type: object
      description: Days in the workspace's time zone. Both ends are included; null
        leaves one open.
      properties:
        start:
          type: string
          format: date
          nullable: true
        end:
          type: string
          format: date
          nullable: true
      required:
      - end
      - start
    PlanStatus:
      type: object
      properties:
        plan:
          enum:
          - free
          - starter
          - pro
          - business
          type: string
          x-spec-enum-id: a3f6e866c71d49fe
        period:
          enum:
          - month
          - year
          type: string
          x-spec-enum-id: 4a1e723512a11e3d
        accountToken:
          type: string
          format: uuid
          description: Sent to the store with a purchase.
        subscription:
          allOf:
          - $ref: '#/components/schemas/Subscription'
          nullable: true
      required:
      - accountToken
      - period
      - plan
      - subscription
    PubSubMessageRequest:
      type: object
      properties:
        data:
          type: string
          minLength: 1
          description: A developer notification, as base64 of JSON.
          maxLength: 100000
      required:
      - data
    PubSubPushRequest:
      type: object
      properties:
        message:
          $ref: '#/components/schemas/PubSubMessageRequest'
      required:
      - message
    PurchaseRequest:
      type: object
      properties:
        store:
          enum:
          - app_store
          - google_play
          type: string
          x-spec-enum-id: 7e854c3f22e14822
        token:
          type: string
          minLength: 1
          description: Apple's signed transaction, or Google's purchase token.
          maxLength: 100000
      required:
      - store
      - token
    RecordPaymentMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        orderId:
          type: string
          format: uuid
        paymentId:
          type: string
          format: uuid
        amountCents:
          type: integer
          maximum: 99999999999
          minimum: 1
          format: int64
        method:
          enum:
          - cash
          - card
          - transfer
          - pix
          - link
          type: string
          x-spec-enum-id: 372f8b29089f21b1
        paidAt:
          type: string
          format: date-time
        type:
          enum:
          - recordPayment
          type: string
          x-spec-enum-id: 146023b271ea7fdb
      required:
      - amountCents
      - createdAt
      - method
      - mutationId
      - orderId
      - paidAt
      - paymentId
      - type
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - refresh
    RemoveLogoMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        type:
          enum:
          - removeLogo
          type: string
          x-spec-enum-id: b9c0877d72a61b9b
      required:
      - createdAt
      - mutationId
      - type
    ReplaceLinkTokenMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        orderId:
          type: string
          format: uuid
        type:
          enum:
          - replaceLinkToken
          type: string
          x-spec-enum-id: f373585eef6bed98
      required:
      - createdAt
      - mutationId
      - orderId
      - type
    ResendRecordsMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        records:
          $ref: '#/components/schemas/ResentRecordsRequest'
        type:
          enum:
          - resendRecords
          type: string
          x-spec-enum-id: 682113937f59501d
      required:
      - createdAt
      - mutationId
      - records
      - type
    ResentAppointmentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        orderId:
          type: string
          format: uuid
          nullable: true
        customerId:
          type: string
          format: uuid
          nullable: true
        memberId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 20000
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        reminderMinutes:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - createdAt
      - customerId
      - end
      - id
      - memberId
      - notes
      - orderId
      - reminderMinutes
      - start
      - title
      - version
    ResentAssetRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        customerId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - vehicle
          - device
          - equipment
          type: string
          x-spec-enum-id: 366eef8247e8efcf
        label:
          type: string
          maxLength: 200
        plate:
          type: string
          nullable: true
          maxLength: 20
        serial:
          type: string
          nullable: true
          maxLength: 100
        deletedAt:
          type: string
          format: date-time
          nullable: true
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - createdAt
      - customerId
      - deletedAt
      - id
      - kind
      - label
      - plate
      - serial
      - version
    ResentAttachmentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 255
        mime:
          type: string
          minLength: 1
          maxLength: 255
        size:
          type: integer
          maximum: 2147483647
          minimum: 0
        internal:
          type: boolean
        orderId:
          type: string
          format: uuid
        uploaded:
          type: boolean
        url:
          type: string
          nullable: true
          minLength: 1
          description: A path on the API server.
        thumbnailUrl:
          type: string
          nullable: true
          minLength: 1
          description: A path on the API server.
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - createdAt
      - id
      - internal
      - mime
      - name
      - orderId
      - size
      - thumbnailUrl
      - uploaded
      - url
      - version
    ResentCatalogItemRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        type:
          enum:
          - service
          - part
          type: string
          x-spec-enum-id: 7e067c989f4af2bf
        name:
          type: string
          minLength: 1
          maxLength: 500
        priceCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        unit:
          type: string
          maxLength: 20
        aliases:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 500
        assetAliases:
          type: array
          items:
            $ref: '#/components/schemas/CatalogAssetAliasRequest'
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - aliases
      - assetAliases
      - createdAt
      - id
      - name
      - priceCents
      - type
      - unit
      - version
    ResentChecklistEntryRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        item:
          type: string
          minLength: 1
          maxLength: 500
        state:
          enum:
          - ok
          - fail
          - na
          - null
          type: string
          x-spec-enum-id: 5a203f2da80732c0
          nullable: true
        note:
          type: string
          maxLength: 2000
        position:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        orderId:
          type: string
          format: uuid
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - createdAt
      - id
      - item
      - note
      - orderId
      - position
      - state
      - version
    ResentChecklistTemplateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 200
        items:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 500
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - createdAt
      - id
      - items
      - name
      - version
    ResentContractRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        customerId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        recurrence:
          enum:
          - weekly
          - monthly
          - quarterly
          - semiannual
          - yearly
          - null
          type: string
          x-spec-enum-id: 23301bbdfb3a3676
          nullable: true
        valueCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        lastPeriod:
          type: string
          format: date
          nullable: true
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - createdAt
      - customerId
      - endDate
      - id
      - lastPeriod
      - recurrence
      - startDate
      - title
      - valueCents
      - version
    ResentCustomerRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type: string
          nullable: true
          maxLength: 40
        email:
          type: string
          nullable: true
          maxLength: 254
        taxId:
          type: string
          nullable: true
          maxLength: 32
        address:
          type: string
          maxLength: 500
        notes:
          type: string
          maxLength: 20000
        deletedAt:
          type: string
          format: date-time
          nullable: true
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - address
      - createdAt
      - deletedAt
      - email
      - id
      - name
      - notes
      - phone
      - taxId
      - version
    ResentOrderEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        type:
          enum:
          - created
          - sent
          - approved
          - rejected
          - started
          - completed
          - cancelled
          - reset_to_quote
          - rated
          - signed
          - link_replaced
          - payment_recorded
          - payment_voided
          - payment_requested
          - payment_reported
          type: string
          x-spec-enum-id: 81a10d82735c7657
        amountCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
          nullable: true
        comment:
          type: string
          maxLength: 2000
        orderId:
          type: string
          format: uuid
        position:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        mutationId:
          type: string
          format: uuid
          nullable: true
        actorType:
          enum:
          - member
          - api_key
          - customer
          - system
          type: string
          x-spec-enum-id: 2f89b47811032e9f
        actorMemberId:
          type: string
          format: uuid
          nullable: true
        rating:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - actorMemberId
      - actorType
      - amountCents
      - comment
      - createdAt
      - id
      - mutationId
      - orderId
      - position
      - rating
      - type
      - version
    ResentOrderItemRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        catalogItemId:
          type: string
          format: uuid
          nullable: true
        type:
          enum:
          - service
          - part
          type: string
          x-spec-enum-id: 7e067c989f4af2bf
        name:
          type: string
          minLength: 1
          maxLength: 500
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,3})?$
        unit:
          type: string
          maxLength: 20
        unitPriceCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        priceMissing:
          type: boolean
        aiFilled:
          type: boolean
        position:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        orderId:
          type: string
          format: uuid
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - aiFilled
      - catalogItemId
      - createdAt
      - id
      - name
      - orderId
      - position
      - priceMissing
      - qty
      - type
      - unit
      - unitPriceCents
      - version
    ResentOrderRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        customerId:
          type: string
          format: uuid
          nullable: true
        assetId:
          type: string
          format: uuid
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        stageId:
          type: string
          format: uuid
          nullable: true
        discountCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        customerNotes:
          type: string
          maxLength: 20000
        internalNotes:
          type: string
          maxLength: 20000
        number:
          type: integer
          maximum: 999999999
          minimum: 1
        status:
          enum:
          - quote
          - approved
          - in_progress
          - completed
          - cancelled
          type: string
          x-spec-enum-id: 00772ad7f2b78168
        revision:
          type: integer
          maximum: 2147483647
          minimum: 0
        sentAt:
          type: string
          format: date-time
          nullable: true
        approvedAt:
          type: string
          format: date-time
          nullable: true
        startedAt:
          type: string
          format: date-time
          nullable: true
        completedAt:
          type: string
          format: date-time
          nullable: true
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        signaturePath:
          oneOf:
          - type: string
            pattern: ^[MmLlHhVvCcSsQqTtAaZz0-9eE ,.+-]+$
            maxLength: 100000
          - type: string
            maxLength: 0
        signerName:
          type: string
          maxLength: 200
        signedAt:
          type: string
          format: date-time
          nullable: true
        totalCents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        paidCents:
          type: integer
          nullable: true
          description: Null for a member without the finance permission.
        linkToken:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{32,}$
          maxLength: 64
        linkUrl:
          type: string
          minLength: 1
        countedMonth:
          type: string
          minLength: 1
          maxLength: 7
        rejectedAt:
          type: string
          format: date-time
          nullable: true
        rejectionComment:
          type: string
          maxLength: 2000
        rating:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        ratingComment:
          type: string
          maxLength: 2000
        contractId:
          type: string
          format: uuid
          nullable: true
        contractPeriod:
          type: string
          format: date
          nullable: true
        updatedAt:
          type: string
          format: date-time
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - approvedAt
      - assetId
      - assigneeId
      - cancelledAt
      - completedAt
      - contractId
      - contractPeriod
      - countedMonth
      - createdAt
      - customerId
      - customerNotes
      - discountCents
      - id
      - internalNotes
      - linkToken
      - linkUrl
      - number
      - paidCents
      - rating
      - ratingComment
      - rejectedAt
      - rejectionComment
      - revision
      - sentAt
      - signaturePath
      - signedAt
      - signerName
      - stageId
      - startedAt
      - status
      - totalCents
      - updatedAt
      - version
    ResentPaymentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        amountCents:
          type: integer
          maximum: 99999999999
          minimum: 1
          format: int64
        method:
          enum:
          - cash
          - card
          - transfer
          - pix
          - link
          type: string
          x-spec-enum-id: 372f8b29089f21b1
        paidAt:
          type: string
          format: date-time
        voidedAt:
          type: string
          format: date-time
          nullable: true
        orderId:
          type: string
          format: uuid
        receivedById:
          type: string
          format: uuid
          nullable: true
        paymentRequestId:
          type: string
          format: uuid
          nullable: true
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - amountCents
      - createdAt
      - id
      - method
      - orderId
      - paidAt
      - paymentRequestId
      - receivedById
      - version
      - voidedAt
    ResentPaymentRequestRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        orderId:
          type: string
          format: uuid
        amountCents:
          type: integer
          maximum: 99999999999
          minimum: 1
          format: int64
        providerRef:
          type: string
          minLength: 1
          maxLength: 25
        status:
          enum:
          - pending
          - paid
          - expired
          type: string
          x-spec-enum-id: ef43f6619223c79b
        reportedPaidAt:
          type: string
          format: date-time
          nullable: true
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - amountCents
      - createdAt
      - id
      - orderId
      - providerRef
      - reportedPaidAt
      - status
      - version
    ResentRecordsRequest:
      type: object
      properties:
        customers:
          type: array
          items:
            $ref: '#/components/schemas/ResentCustomerRequest'
          maxItems: 1000
        assets:
          type: array
          items:
            $ref: '#/components/schemas/ResentAssetRequest'
          maxItems: 1000
        catalogItems:
          type: array
          items:
            $ref: '#/components/schemas/ResentCatalogItemRequest'
          maxItems: 1000
        checklistTemplates:
          type: array
          items:
            $ref: '#/components/schemas/ResentChecklistTemplateRequest'
          maxItems: 1000
        stages:
          type: array
          items:
            $ref: '#/components/schemas/ResentStageRequest'
          maxItems: 1000
        contracts:
          type: array
          items:
            $ref: '#/components/schemas/ResentContractRequest'
          maxItems: 1000
        orders:
          type: array
          items:
            $ref: '#/components/schemas/ResentOrderRequest'
          maxItems: 1000
        orderItems:
          type: array
          items:
            $ref: '#/components/schemas/ResentOrderItemRequest'
          maxItems: 1000
        orderEvents:
          type: array
          items:
            $ref: '#/components/schemas/ResentOrderEventRequest'
          maxItems: 1000
        checklistEntries:
          type: array
          items:
            $ref: '#/components/schemas/ResentChecklistEntryRequest'
          maxItems: 1000
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/ResentAttachmentRequest'
          maxItems: 1000
        appointments:
          type: array
          items:
            $ref: '#/components/schemas/ResentAppointmentRequest'
          maxItems: 1000
        paymentRequests:
          type: array
          items:
            $ref: '#/components/schemas/ResentPaymentRequestRequest'
          maxItems: 1000
        payments:
          type: array
          items:
            $ref: '#/components/schemas/ResentPaymentRequest'
          maxItems: 1000
    ResentStageRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 200
        position:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - createdAt
      - id
      - name
      - position
      - version
    SaveAppointmentMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        patch:
          $ref: '#/components/schemas/AppointmentPatchRequest'
        type:
          enum:
          - saveAppointment
          type: string
          x-spec-enum-id: 8c364852d8b7deef
      required:
      - createdAt
      - mutationId
      - patch
      - type
    SaveAssetMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        patch:
          $ref: '#/components/schemas/AssetPatchRequest'
        type:
          enum:
          - saveAsset
          type: string
          x-spec-enum-id: 0dbecec0fd807d69
      required:
      - createdAt
      - mutationId
      - patch
      - type
    SaveCatalogItemMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        patch:
          $ref: '#/components/schemas/CatalogItemPatchRequest'
        type:
          enum:
          - saveCatalogItem
          type: string
          x-spec-enum-id: da5316320125f854
      required:
      - createdAt
      - mutationId
      - patch
      - type
    SaveChecklistTemplateMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        patch:
          $ref: '#/components/schemas/ChecklistTemplatePatchRequest'
        type:
          enum:
          - saveChecklistTemplate
          type: string
          x-spec-enum-id: ebc2d8aa8f0f3203
      required:
      - createdAt
      - mutationId
      - patch
      - type
    SaveContractMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        patch:
          $ref: '#/components/schemas/ContractPatchRequest'
        type:
          enum:
          - saveContract
          type: string
          x-spec-enum-id: ca2c9650074d1324
      required:
      - createdAt
      - mutationId
      - patch
      - type
    SaveCustomerMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        patch:
          $ref: '#/components/schemas/CustomerPatchRequest'
        type:
          enum:
          - saveCustomer
          type: string
          x-spec-enum-id: 5bb4ec8a852bb7ff
      required:
      - createdAt
      - mutationId
      - patch
      - type
    SaveOrderMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        order:
          $ref: '#/components/schemas/OrderPatchRequest'
        baseStatus:
          enum:
          - quote
          - approved
          - in_progress
          - completed
          - cancelled
          type: string
          x-spec-enum-id: 00772ad7f2b78168
        customer:
          $ref: '#/components/schemas/CustomerPatchRequest'
        asset:
          $ref: '#/components/schemas/AssetPatchRequest'
        items:
          type: array
          items:
            $ref: '#/components/schemas/OrderItemPatchRequest'
          maxItems: 1000
        removedItemIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        checklistEntries:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistEntryPatchRequest'
          maxItems: 1000
        removedChecklistEntryIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/AttachmentPatchRequest'
          maxItems: 1000
        removedAttachmentIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        aiFills:
          type: array
          items:
            $ref: '#/components/schemas/AiFillPatchRequest'
          maxItems: 1000
        history:
          $ref: '#/components/schemas/OrderHistoryRequest'
        type:
          enum:
          - saveOrder
          type: string
          x-spec-enum-id: a2500a0a57eee021
      required:
      - createdAt
      - mutationId
      - order
      - type
    SaveStageMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        patch:
          $ref: '#/components/schemas/StagePatchRequest'
        type:
          enum:
          - saveStage
          type: string
          x-spec-enum-id: 77d9856fd1ad1c3b
      required:
      - createdAt
      - mutationId
      - patch
      - type
    Session:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
        userId:
          type: string
          format: uuid
        email:
          type: string
        workspace:
          $ref: '#/components/schemas/Workspace'
        member:
          $ref: '#/components/schemas/Member'
      required:
      - access
      - email
      - member
      - refresh
      - userId
      - workspace
    SignInResult:
      type: object
      properties:
        session:
          allOf:
          - $ref: '#/components/schemas/Session'
          nullable: true
          description: Null when the user has only invitations to answer.
        accountToken:
          type: string
          description: A Bearer token for the /account routes.
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - accountToken
      - session
    SignOrderMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        orderId:
          type: string
          format: uuid
        signaturePath:
          type: string
          minLength: 1
        signerName:
          type: string
        type:
          enum:
          - signOrder
          type: string
          x-spec-enum-id: 5795dd90d487d900
      required:
      - createdAt
      - mutationId
      - orderId
      - signaturePath
      - signerName
      - type
    Stage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 200
        position:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - createdAt
      - id
      - name
      - position
      - version
    StagePatchRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 200
        position:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
      required:
      - id
    Subscription:
      type: object
      properties:
        store:
          enum:
          - app_store
          - google_play
          type: string
          x-spec-enum-id: 7e854c3f22e14822
        status:
          enum:
          - pending
          - active
          - grace
          - suspended
          - ended
          type: string
          x-spec-enum-id: dd5ec526ef7ecdcd
        plan:
          enum:
          - free
          - starter
          - pro
          - business
          type: string
          x-spec-enum-id: a3f6e866c71d49fe
        renewalPlan:
          enum:
          - free
          - starter
          - pro
          - business
          - null
          type: string
          x-spec-enum-id: a3f6e866c71d49fe
          nullable: true
          description: Null when renewal is turned off.
        expiresAt:
          type: string
          format: date-time
          nullable: true
      required:
      - expiresAt
      - plan
      - renewalPlan
      - status
      - store
    SyncCursor:
      type: object
      properties:
        restoreEpoch:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        permissionsEpoch:
          type: string
          maxLength: 200
        version:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        id:
          type: string
          format: uuid
          nullable: true
          description: Null once `version` is fully pulled.
      required:
      - id
      - permissionsEpoch
      - restoreEpoch
      - version
    SyncCursorRequest:
      type: object
      properties:
        restoreEpoch:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        permissionsEpoch:
          type: string
          maxLength: 200
        version:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        id:
          type: string
          format: uuid
          nullable: true
          description: Null once `version` is fully pulled.
      required:
      - id
      - permissionsEpoch
      - restoreEpoch
      - version
    SyncRequest:
      type: object
      properties:
        cursor:
          allOf:
          - $ref: '#/components/schemas/SyncCursorRequest'
          nullable: true
        mutations:
          type: array
          items:
            $ref: '#/components/schemas/MutationRequest'
          maxItems: 50
      required:
      - cursor
      - mutations
    SyncResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MutationResult'
        changes:
          $ref: '#/components/schemas/Changes'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
        cursor:
          $ref: '#/components/schemas/SyncCursor'
        hasMore:
          type: boolean
        epochChange:
          allOf:
          - $ref: '#/components/schemas/EpochChange'
          nullable: true
      required:
      - changes
      - cursor
      - epochChange
      - hasMore
      - results
      - tombstones
    Tombstone:
      type: object
      properties:
        collection:
          enum:
          - workspaces
          - members
          - customers
          - assets
          - catalogItems
          - checklistTemplates
          - stages
          - contracts
          - orders
          - orderItems
          - orderEvents
          - checklistEntries
          - attachments
          - appointments
          - paymentRequests
          - payments
          - invoices
          type: string
          x-spec-enum-id: a4fe08d313ab105e
        id:
          type: string
          format: uuid
      required:
      - collection
      - id
    TransitionOrderMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        orderId:
          type: string
          format: uuid
        status:
          enum:
          - quote
          - approved
          - in_progress
          - completed
          - cancelled
          type: string
          x-spec-enum-id: 00772ad7f2b78168
        type:
          enum:
          - transitionOrder
          type: string
          x-spec-enum-id: e19dcc21d003a5f2
      required:
      - createdAt
      - mutationId
      - orderId
      - status
      - type
    UpdateWorkspaceMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        patch:
          $ref: '#/components/schemas/WorkspacePatchRequest'
        type:
          enum:
          - updateWorkspace
          type: string
          x-spec-enum-id: 369c0f174039b427
      required:
      - createdAt
      - mutationId
      - patch
      - type
    VoidPaymentMutationRequest:
      type: object
      properties:
        mutationId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        paymentId:
          type: string
          format: uuid
        type:
          enum:
          - voidPayment
          type: string
          x-spec-enum-id: 49c9a37790f89e7a
      required:
      - createdAt
      - mutationId
      - paymentId
      - type
    Workspace:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 200
        lineOfWork:
          enum:
          - automotive
          - electronics
          - equipment
          type: string
          x-spec-enum-id: b828d150b5d5381f
        locale:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 40fe31e30d9375a5
        currency:
          type: string
          maxLength: 3
        timeZone:
          type: string
          maxLength: 64
        taxId:
          type: string
          nullable: true
          maxLength: 32
        phone:
          type: string
          nullable: true
          maxLength: 40
        email:
          type: string
          nullable: true
          maxLength: 254
        address:
          type: string
          maxLength: 500
        city:
          type: string
          maxLength: 200
        pixKey:
          type: string
          nullable: true
          maxLength: 77
        pixKeyType:
          enum:
          - cpf
          - cnpj
          - phone
          - email
          - random
          - null
          type: string
          x-spec-enum-id: 84196fd358f807e2
          nullable: true
        quoteValidityDays:
          type: integer
          maximum: 32767
          minimum: 0
        paymentTerms:
          type: string
          maxLength: 2000
        warrantyDays:
          type: integer
          maximum: 32767
          minimum: 0
        warrantyText:
          type: string
          maxLength: 2000
        plan:
          enum:
          - free
          - starter
          - pro
          - business
          type: string
          x-spec-enum-id: a3f6e866c71d49fe
        billingPeriod:
          enum:
          - month
          - year
          type: string
          x-spec-enum-id: 4a1e723512a11e3d
        planExpiresAt:
          type: string
          format: date-time
          nullable: true
        logoUrl:
          type: string
          nullable: true
          description: A path on the API server.
        version:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - address
      - billingPeriod
      - city
      - createdAt
      - currency
      - email
      - id
      - lineOfWork
      - locale
      - logoUrl
      - name
      - paymentTerms
      - phone
      - pixKey
      - pixKeyType
      - plan
      - planExpiresAt
      - quoteValidityDays
      - taxId
      - timeZone
      - version
      - warrantyDays
      - warrantyText
    WorkspacePatchRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        lineOfWork:
          enum:
          - automotive
          - electronics
          - equipment
          type: string
          x-spec-enum-id: b828d150b5d5381f
        locale:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 40fe31e30d9375a5
        currency:
          type: string
          minLength: 1
          maxLength: 3
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        taxId:
          type: string
          nullable: true
          maxLength: 32
        phone:
          type: string
          nullable: true
          maxLength: 40
        email:
          type: string
          nullable: true
          maxLength: 254
        address:
          type: string
          maxLength: 500
        city:
          type: string
          maxLength: 200
        pixKey:
          type: string
          nullable: true
          maxLength: 77
        pixKeyType:
          enum:
          - cpf
          - cnpj
          - phone
          - email
          - random
          - null
          type: string
          x-spec-enum-id: 84196fd358f807e2
          nullable: true
        quoteValidityDays:
          type: integer
          maximum: 32767
          minimum: 0
        paymentTerms:
          type: string
          maxLength: 2000
        warrantyDays:
          type: integer
          maximum: 32767
          minimum: 0
        warrantyText:
          type: string
          maxLength: 2000
    WorkspaceSelectionRequest:
      type: object
      properties:
        workspaceId:
          type: string
          format: uuid
      required:
      - workspaceId
  securitySchemes:
    accountToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    apiKey:
      type: http
      scheme: bearer
      description: A key from the app's Settings.
    guestToken:
      type: http
      scheme: bearer
      description: From `POST /auth/guest`.
    memberToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
