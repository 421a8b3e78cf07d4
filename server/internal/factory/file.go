package factory

import (
	"bytes"
	"context"
	"encoding/binary"
	"image"
	"image/jpeg"
	"math/rand/v2"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/media"
)

// CreateFile stores data as if uploaderID had just uploaded it, and returns its key.
func (m *Masjid) CreateFile(store media.Store, uploaderID uuid.UUID, name string, data []byte) uuid.UUID {
	key := uuid.New()
	mediaType, _, _ := strings.Cut(http.DetectContentType(data), ";")
	m.Exec(`INSERT INTO files (key, masjid_id, uploaded_by, name, mime, size_bytes, retain_until) VALUES ($1, $2, $3, $4, $5, $6, $7)`,
		key, m.ID, uploaderID, name, mediaType, len(data), m.Now.Add(24*time.Hour))
	return Must(key, store.Put(context.Background(), key.String(), mediaType, bytes.NewReader(data)))
}

// EncodeJPEG returns photo as a JPEG with no metadata.
func EncodeJPEG(photo image.Image, quality int) []byte {
	var buffer bytes.Buffer
	err := jpeg.Encode(&buffer, photo, &jpeg.Options{Quality: quality})
	return Must(buffer.Bytes(), err)
}

// GenerateNoiseImage returns an image of random pixels, which compresses badly.
func GenerateNoiseImage(width, height int) image.Image {
	noise := image.NewYCbCr(image.Rect(0, 0, width, height), image.YCbCrSubsampleRatio420)
	random := rand.NewChaCha8([32]byte{})
	for _, plane := range [][]byte{noise.Y, noise.Cb, noise.Cr} {
		Must(random.Read(plane))
	}
	return noise
}

// CameraEXIF is the metadata of a phone held upright: orientation 6, and a GPS latitude of 55° north.
const CameraEXIF = "MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x02" +
	"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation
	"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26" + // Offset of the GPS directory
	"\x00\x00\x00\x00" +
	"\x00\x01" +
	"\x00\x02\x00\x05\x00\x00\x00\x01\x00\x00\x00\x38" + // Offset of GPSLatitude
	"\x00\x00\x00\x00" +
	"\x00\x00\x00\x37\x00\x00\x00\x01"

// InsertEXIF returns jpegData with an APP1 segment that holds the TIFF structure exif.
func InsertEXIF(jpegData []byte, exif string) []byte {
	payload := []byte("Exif\x00\x00" + exif)
	header := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(payload)+2))
	return slices.Concat(jpegData[:2], header, payload, jpegData[2:])
}
