version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: queries
    gen:
      go:
        package: query
        out: internal/database/query
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        emit_empty_slices: true
        omit_unused_structs: true
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        initialisms: [id, ui, url]
        rename:
          class_ids: ClassIDs
          learner_ids: LearnerIDs
          teacher_ids: TeacherIDs
          membership_ids: MembershipIDs
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - db_type: uuid
            nullable: true
            go_type:
              { import: github.com/google/uuid, type: UUID, pointer: true }
          - { db_type: date, go_type: time.Time }
          - db_type: date
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { db_type: timestamptz, go_type: time.Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { db_type: pg_catalog.int4, go_type: { type: int } }
          - db_type: pg_catalog.int4
            nullable: true
            go_type: { type: int, pointer: true }
