package media

import (
	"context"
	"fmt"
	"io"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
)

// S3Config locates a private bucket.
type S3Config struct {
	// Endpoint is the store's origin. Phones read signed URLs from it.
	Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	Region          string `env:"S3_REGION,notEmpty"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// S3Store is a Store in an S3-compatible bucket.
type S3Store struct {
	client *s3.Client
	bucket *string
}

// NewS3Store returns a store that uses only the keys of config, never the SDK's default credential chain.
func NewS3Store(config S3Config) *S3Store {
	client := s3.New(s3.Options{
		BaseEndpoint: &config.Endpoint,
		Region:       config.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		UsePathStyle: true,
		// Some stores take the default checksum trailer for part of the object.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &S3Store{client: client, bucket: &config.Bucket}
}

// Put implements Store.
func (s *S3Store) Put(ctx context.Context, key, contentType string, body io.ReadSeeker) error {
	if _, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: s.bucket, Key: &key, ContentType: &contentType, Body: body}); err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// SignURL implements Store.
func (s *S3Store) SignURL(ctx context.Context, key string, options URLOptions) (string, error) {
	input := &s3.GetObjectInput{Bucket: s.bucket, Key: &key, ResponseContentType: &options.ContentType}
	if options.ContentDisposition != "" {
		input.ResponseContentDisposition = &options.ContentDisposition
	}
	request, err := s3.NewPresignClient(s.client).PresignGetObject(ctx, input, s3.WithPresignExpires(options.Lifetime))
	if err != nil {
		return "", fmt.Errorf("sign URL of object %s: %w", key, err)
	}
	return request.URL, nil
}

// Delete implements Store.
func (s *S3Store) Delete(ctx context.Context, key string) error {
	if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: &key}); err != nil {
		return fmt.Errorf("delete object %s: %w", key, err)
	}
	return nil
}
