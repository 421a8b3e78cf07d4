package file_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/gif"
	"image/jpeg"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

// encodeMarkedPhoto returns a black JPEG whose top left quarter is white.
func encodeMarkedPhoto(width, height int) []byte {
	photo := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(photo, image.Rect(0, 0, width/2, height/2), image.White, image.Point{}, draw.Src)
	return factory.EncodeJPEG(photo, 75)
}

func decodeJPEG(response testserver.Response) image.Image {
	return factory.Must(jpeg.Decode(bytes.NewReader(response.Body)))
}

func isWhite(pixel color.Color) bool {
	return color.GrayModel.Convert(pixel).(color.Gray).Y > 240
}

func TestUploadPhoto_IsStoredUprightWithNoLocation(t *testing.T) {
	fixture := newFileFixture(t)
	original := factory.InsertEXIF(encodeMarkedPhoto(2000, 1500), factory.CameraEXIF)
	for _, path := range uploadPaths {
		download := fixture.downloadUpload(fixture.uploadFile(path, "page.jpg", original))

		photo := decodeJPEG(download)
		require.Equal(t, image.Pt(1500, 2000), photo.Bounds().Size())
		require.True(t, isWhite(photo.At(1499, 0)))
		require.NotContains(t, string(download.Body), "Exif")
	}
}

func TestUploadPhoto_AppliesEveryOrientation(t *testing.T) {
	fixture := newFileFixture(t)
	for orientation, expectedCorner := range map[byte]image.Point{
		1: {0, 0}, 2: {63, 0}, 3: {63, 31}, 4: {0, 31}, 5: {0, 0}, 6: {31, 0}, 7: {31, 63}, 8: {0, 63},
	} {
		littleEndianEXIF := "II\x2a\x00\x08\x00\x00\x00\x01\x00\x12\x01\x03\x00\x01\x00\x00\x00" + string([]byte{orientation, 0, 0, 0})

		download := fixture.downloadUpload(fixture.uploadFile("/photos", "page.jpg", factory.InsertEXIF(encodeMarkedPhoto(64, 32), littleEndianEXIF)))

		require.True(t, isWhite(decodeJPEG(download).At(expectedCorner.X, expectedCorner.Y)), "orientation %d", orientation)
	}
}

func TestUploadPhoto_TruncatedEXIFIsIgnored(t *testing.T) {
	fixture := newFileFixture(t)
	for _, length := range []int{0, 7, 8, 9, 10, 21} {
		photo := factory.InsertEXIF(encodeMarkedPhoto(64, 32), factory.CameraEXIF[:length])

		fixture.uploadFile("/photos", "page.jpg", photo).RequireStatus(http.StatusCreated)
	}
}

func TestUploadPhoto_StaysWithin2MBWhenReencodingWouldEnlargeIt(t *testing.T) {
	fixture := newFileFixture(t)
	original := factory.EncodeJPEG(factory.GenerateNoiseImage(2000, 1500), 40)

	download := fixture.downloadUpload(fixture.uploadFile("/photos", "page.jpg", original))

	require.LessOrEqual(t, len(download.Body), 2*megabyte)
	require.Equal(t, image.Pt(2000, 1500), decodeJPEG(download).Bounds().Size())
}

func TestUploadPhoto_Over2MBIsRefusedWithTheLimit(t *testing.T) {
	fixture := newFileFixture(t)
	original := append(encodeMarkedPhoto(64, 32), make([]byte, 2*megabyte)...)
	for _, path := range uploadPaths {
		response := fixture.uploadFile(path, "page.jpg", original)

		require.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "photo_too_large").Message, "2 MB")
	}
}

// Decoding this file would fail with not_a_photo, because it lacks the pixels that it declares.
func TestUploadPhoto_HugeDeclaredSizeIsRefusedBeforeDecoding(t *testing.T) {
	fixture := newFileFixture(t)
	data := encodeMarkedPhoto(64, 32)
	_, frameHeader, _ := bytes.Cut(data, []byte{0xff, 0xc0})
	binary.BigEndian.PutUint16(frameHeader[3:], 30000)
	binary.BigEndian.PutUint16(frameHeader[5:], 30000)

	fieldError := fixture.uploadFile("/photos", "page.jpg", data).RequireFieldError("file", "photo_edge_too_long")

	require.Equal(t, 2000, *fieldError.Limit)
}

func TestUploadPhoto_TypeComesFromTheBytes(t *testing.T) {
	fixture := newFileFixture(t)
	for _, path := range uploadPaths {
		download := fixture.downloadUpload(fixture.uploadFile(path, "page.heic", encodeMarkedPhoto(64, 32)))

		require.Equal(t, "image/jpeg", download.Header.Get("Content-Type"))
		require.Equal(t, "inline; filename=page.jpg", download.Header.Get("Content-Disposition"))
	}
}

func TestUploadPhoto_PageNamedAsAPhotoIsRefused(t *testing.T) {
	fixture := newFileFixture(t)
	for _, path := range uploadPaths {
		fixture.uploadFile(path, "page.jpg", []byte(htmlPage)).RequireFieldError("file", "not_a_photo")
	}
}

func TestUploadPhoto_TransparentPNGGetsAWhiteBackground(t *testing.T) {
	fixture := newFileFixture(t)
	var original bytes.Buffer
	require.NoError(t, png.Encode(&original, image.NewNRGBA(image.Rect(0, 0, 16, 16))))

	download := fixture.downloadUpload(fixture.uploadFile("/photos", "page.png", original.Bytes()))

	require.True(t, isWhite(decodeJPEG(download).At(8, 8)))
}

func TestUploadFile_ImageThatCannotBeReencodedIsRefused(t *testing.T) {
	fixture := newFileFixture(t)
	var original bytes.Buffer
	require.NoError(t, gif.Encode(&original, image.NewGray(image.Rect(0, 0, 16, 16)), nil))

	fixture.uploadFile("/files", "page.bin", original.Bytes()).RequireFieldError("file", "not_a_photo")
}

func TestUploadPhoto_LearnerWithNoClassIsRefused(t *testing.T) {
	fixture := newFileFixture(t)
	applicant := fixture.CreateMember(api.RoleLearner, "Applicant")

	response := fixture.server.Send(applicant, http.MethodPost, "/photos", testserver.NewUploadBody("page.jpg", encodeMarkedPhoto(64, 32)))

	response.RequireStatus(http.StatusForbidden)
}
