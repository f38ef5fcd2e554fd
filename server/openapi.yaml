openapi: 3.0.3
info:
  title: Ditofeito
  version: 1.0.0
paths:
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
components: {}
