package main

import (
	"context"
	"encoding/json"
	"fmt"
	"os"

	"hudur.app/server/dev/seed"
	"hudur.app/server/internal/backend"
)

// accountsPath is relative to server/, the working directory of `go -C server run ./dev`.
const accountsPath = "../dev/accounts.json"

func readAccounts() ([]seed.Account, error) {
	data, err := os.ReadFile(accountsPath)
	if err != nil {
		return nil, fmt.Errorf("read test logins: %w", err)
	}
	var accounts []seed.Account
	if err := json.Unmarshal(data, &accounts); err != nil {
		return nil, fmt.Errorf("parse %s: %w", accountsPath, err)
	}
	return accounts, nil
}

func printAccounts(accounts []seed.Account) {
	fmt.Println("Test logins:")
	for _, account := range accounts {
		fmt.Printf("  %-20s %-18s %s\n", account.Email, account.Password, account.Description)
	}
}

func seedEmptyDatabase(ctx context.Context, services *backend.Services, accounts []seed.Account) error {
	var hasMasjids bool
	if err := services.DB.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM masjids)").Scan(&hasMasjids); err != nil {
		return fmt.Errorf("check for masjids: %w", err)
	}
	if !hasMasjids {
		seed.CreateDemo(ctx, services, accounts)
	}
	return nil
}
