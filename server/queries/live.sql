-- name: NotifyListeners :exec
SELECT pg_notify(@channel, @payload);
