package main

import (
	"context"
	"fmt"

	"github.com/spf13/cobra"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/verse"
)

type verseImport struct {
	use, short    string
	kind          verse.Kind
	requiredFlags []string
	run           func(context.Context, *backend.Services, verse.Edition, string) (int, error)
}

func newVerseCommand() *cobra.Command {
	command := &cobra.Command{Use: "verse", Short: "Import the daily verse's text, translations and recitations"}
	command.AddCommand(
		newVerseImportCommand(verseImport{
			use: "import-text FILE", short: "Replace the Arabic text with a Tanzil file of sura|aya|text lines",
			kind: verse.KindText, requiredFlags: []string{"credit", "url"}, run: verse.ImportText,
		}),
		newVerseImportCommand(verseImport{
			use: "import-translation FILE", short: "Replace one language's translation with a QuranEnc .csv or a Tanzil file",
			kind: verse.KindTranslation, requiredFlags: []string{"credit", "version", "language"}, run: verse.ImportText,
		}),
		newVerseImportCommand(verseImport{
			use: "import-recitations DIRECTORY", short: "Replace the recitations with a directory of SSSAAA.mp3 files",
			kind: verse.KindRecitation, requiredFlags: []string{"credit"}, run: importRecitations,
		}),
	)
	return command
}

func newVerseImportCommand(definition verseImport) *cobra.Command {
	edition := verse.Edition{Kind: definition.kind, Language: api.LanguageAr}
	command := &cobra.Command{
		Use:   definition.use,
		Short: definition.short,
		Args:  cobra.ExactArgs(1),
		RunE: withServices(func(ctx context.Context, services *backend.Services, args []string) error {
			verseCount, err := definition.run(ctx, services, edition, args[0])
			if err != nil {
				return fmt.Errorf("nothing was imported: %w", err)
			}
			fmt.Println("Verses imported:", verseCount)
			return nil
		}),
	}
	flags := command.Flags()
	flags.StringVar(&edition.Credit.Name, "credit", "", "the publisher, translator or reciter, as the app shows it")
	flags.StringVar(&edition.Credit.Version, "version", "", "the source's version")
	flags.StringVar(&edition.Credit.URL, "url", "", "the source's https address, to which the app links")
	flags.BoolVar(&edition.AllowsPartial, "allow-partial", false, "accept a source that lacks some of the daily verses")
	if definition.kind == verse.KindTranslation {
		flags.StringVar((*string)(&edition.Language), "language", "", "the translation's ISO 639-1 code")
	}
	for _, name := range definition.requiredFlags {
		flags.Lookup(name).Usage += " (required)"
		cobra.CheckErr(command.MarkFlagRequired(name))
	}
	return command
}

func importRecitations(ctx context.Context, services *backend.Services, edition verse.Edition, directory string) (int, error) {
	if err := configureMedia(services); err != nil {
		return 0, err
	}
	return verse.ImportRecitations(ctx, services, edition, directory)
}
