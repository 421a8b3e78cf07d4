// Package quiz manages quizzes, attempts and results.
package quiz

import "hudur.app/server/internal/backend"

// Handler implements the operations of api/features/quiz.yaml.
type Handler struct{ *backend.Services }
