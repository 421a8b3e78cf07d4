package account

import "golang.org/x/crypto/bcrypt"

// maxPasswordBytes is bcrypt's input limit. It compares a longer password by this prefix alone.
const maxPasswordBytes = 72

// isPasswordCorrect reports whether password matches passwordHash. An empty passwordHash stands for
// an unknown user, and takes as long as a known one so that timing does not reveal the difference.
func isPasswordCorrect(passwordHash, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if passwordHash == "" {
		_, _ = bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
