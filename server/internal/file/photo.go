package file

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"image/png"
	"io"
	"mime"
	"os"
	"path"
	"runtime"
	"strings"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/sync/semaphore"

	"hudur.app/server/internal/api"
)

const maxPhotoEdgePixels = 2000

var (
	errNotAPhoto = api.NewFieldError("file", "not_a_photo", "the file's bytes are not a valid JPEG or PNG image")

	// decodeSemaphore bounds memory: one photo takes from 5 to 60 MB while it is decoded and rotated.
	decodeSemaphore = semaphore.NewWeighted(1)

	photoDecoders = map[string]struct {
		decodeConfig func(io.Reader) (image.Config, error)
		decodeImage  func(io.Reader) (image.Image, error)
	}{
		"image/jpeg": {jpeg.DecodeConfig, jpeg.Decode},
		"image/png":  {png.DecodeConfig, png.Decode},
	}
)

// isRasterImage reports whether the file's bytes or its name say that it is a photo.
func isRasterImage(file api.StoredFile) bool {
	isRasterType := func(mediaType string) bool {
		return strings.HasPrefix(mediaType, "image/") && mediaType != "image/svg+xml"
	}
	return isRasterType(file.Mime) || isRasterType(mime.TypeByExtension(path.Ext(file.Name)))
}

// normalizePhoto overwrites the start of content with an upright JPEG that has no metadata, and so
// no location. It returns the description of that JPEG.
func normalizePhoto(ctx context.Context, file api.StoredFile, content *os.File) (api.StoredFile, error) {
	if file.SizeBytes > photoLimit.maxBytes {
		return api.StoredFile{}, photoLimit.newError()
	}
	if err := decodeSemaphore.Acquire(ctx, 1); err != nil {
		return api.StoredFile{}, fmt.Errorf("wait to decode photo: %w", err)
	}
	defer decodeSemaphore.Release(1)
	defer runtime.GC() // Otherwise the heap grows to hold the next photo beside this one.

	original, err := os.ReadFile(content.Name())
	if err != nil {
		return api.StoredFile{}, fmt.Errorf("read temporary file: %w", err)
	}
	photo, err := decodePhoto(original, file.Mime)
	if err != nil {
		return api.StoredFile{}, err
	}
	encoded, err := encodePhoto(photo)
	if err != nil {
		return api.StoredFile{}, err
	}
	if _, err := content.WriteAt(encoded, 0); err != nil {
		return api.StoredFile{}, fmt.Errorf("write temporary file: %w", err)
	}
	name := strings.TrimSuffix(file.Name, path.Ext(file.Name)) + ".jpg"
	return api.StoredFile{Name: name, Mime: "image/jpeg", SizeBytes: len(encoded)}, nil
}

func decodePhoto(data []byte, mediaType string) (image.Image, error) {
	decoder, isSupported := photoDecoders[mediaType]
	if !isSupported {
		return nil, errNotAPhoto
	}
	config, err := decoder.decodeConfig(bytes.NewReader(data))
	if err != nil || min(config.Width, config.Height) == 0 {
		return nil, errNotAPhoto
	}
	if max(config.Width, config.Height) > maxPhotoEdgePixels {
		message := fmt.Sprintf("the photo is %d×%d px, and its long edge exceeds %d px", config.Width, config.Height, maxPhotoEdgePixels)
		return nil, api.NewLimitError("file", "photo_edge_too_long", maxPhotoEdgePixels, message)
	}
	photo, err := decoder.decodeImage(bytes.NewReader(data))
	if err != nil {
		return nil, errNotAPhoto
	}
	return applyOrientation(addWhiteBackground(photo), readOrientation(data)), nil
}

// addWhiteBackground copies a transparent photo once, where imaging.PasteOntoBackground copies it twice.
func addWhiteBackground(photo image.Image) image.Image {
	if imaging.IsOpaque(photo) {
		return photo
	}
	canvas := image.NewRGBA(photo.Bounds())
	draw.Draw(canvas, canvas.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Rect, photo, image.Point{}, draw.Over)
	return canvas
}

// encodePhoto uses the highest quality that keeps the photo within photoLimit.
func encodePhoto(photo image.Image) ([]byte, error) {
	var buffer bytes.Buffer
	for _, quality := range []int{75, 50, 25} {
		buffer.Reset()
		if err := imaging.Encode(&buffer, photo, imaging.JPEG, imaging.JPEGQuality(quality)); err != nil {
			return nil, fmt.Errorf("encode photo: %w", err)
		}
		if buffer.Len() <= photoLimit.maxBytes {
			return buffer.Bytes(), nil
		}
	}
	return nil, photoLimit.newError()
}
