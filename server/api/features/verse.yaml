paths:
  /verse/today:
    get:
      operationId: getDailyVerse
      tags: [verse]
      summary: Returns the verse of today's date in the caller's masjid.
      responses:
        '200':
          description: The verse, without the parts that the operator has not imported.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DailyVerse' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    DailyVerse:
      type: object
      required:
        [date, surah, ayah, surahName, surahArabicName, translations, readAt]
      properties:
        date: { type: string, format: date }
        surah: { type: integer }
        ayah: { type: integer }
        surahName: { type: string, description: In Latin letters. }
        surahArabicName: { type: string }
        arabic: { $ref: '#/components/schemas/VerseText' }
        translations:
          type: array
          description: Every language, so that the app can change language offline.
          items: { $ref: '#/components/schemas/VerseTranslation' }
        recitation: { $ref: '#/components/schemas/VerseRecitation' }
        readAt: { type: string, format: date-time }
    VerseText:
      type: object
      required: [text, credit]
      properties:
        basmala:
          type: string
          description: Present when the source writes it before a surah's first verse. The source's line is basmala, a space and text.
        text: { type: string }
        credit: { $ref: '#/components/schemas/VerseCredit' }
    VerseTranslation:
      type: object
      required: [language, text, footnotes, credit]
      properties:
        language: { type: string, description: An ISO 639-1 code. }
        text: { type: string }
        footnotes: { type: string }
        credit: { $ref: '#/components/schemas/VerseCredit' }
    VerseRecitation:
      type: object
      required: [url, credit]
      properties:
        url:
          type: string
          description: A signed URL that outlasts the verse's date.
        credit: { $ref: '#/components/schemas/VerseCredit' }
    VerseCredit:
      type: object
      description: The publisher, translator or reciter. version and url may be empty.
      required: [name, version, url]
      properties:
        name: { type: string }
        version: { type: string }
        url: { type: string }
