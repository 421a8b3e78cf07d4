package testserver

import (
	"bytes"
	"encoding/json"
	"mime/multipart"

	"hudur.app/server/internal/factory"
)

// RawBody is a request body that is sent as it is, not encoded as JSON.
type RawBody struct {
	ContentType string
	Data        []byte
}

// EncodeBody returns body as JSON, unless it is nil or already a RawBody.
func EncodeBody(body any) RawBody {
	if rawBody, isRaw := body.(RawBody); isRaw || body == nil {
		return rawBody
	}
	return RawBody{ContentType: "application/json", Data: factory.Must(json.Marshal(body))}
}

// NewUploadBody returns a multipart body whose one part, named file, holds data.
func NewUploadBody(fileName string, data []byte) RawBody {
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	factory.Must(factory.Must(writer.CreateFormFile("file", fileName)).Write(data))
	contentType := factory.Must(writer.FormDataContentType(), writer.Close())
	return RawBody{ContentType: contentType, Data: buffer.Bytes()}
}
